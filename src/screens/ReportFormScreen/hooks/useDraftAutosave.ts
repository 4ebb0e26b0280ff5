import {useCallback, useEffect, useState} from 'react';

import {useServices} from '@/hooks/useServices';
import {hasUserInput} from '@/services/reports/report';

import type {ReportForm} from './useReportForm';

type DraftState = 'none' | 'saved' | 'unsaved';

/** Stores every change at once, since a killed app gets no chance to save. An emptied form has no draft. */
export function useDraftAutosave(
  reportId: string,
  {getValues, subscribe}: ReportForm,
) {
  const {reports} = useServices();
  const [draftState, setDraftState] = useState<DraftState>('none');

  /** Returns whether the write succeeded. */
  const syncDraft = useCallback(
    ({keepsEmptyDraft} = {keepsEmptyDraft: false}) => {
      const content = getValues();
      try {
        if (keepsEmptyDraft || hasUserInput(content)) {
          reports.saveDraft(reportId, content);
          setDraftState('saved');
        } else {
          reports.deleteReport(reportId);
          setDraftState('none');
        }
        return true;
      } catch {
        setDraftState('unsaved');
        return false;
      }
    },
    [getValues, reportId, reports],
  );

  useEffect(
    () => subscribe({formState: {values: true}, callback: () => syncDraft()}),
    [subscribe, syncDraft],
  );

  return {draftState, syncDraft};
}

export type DraftAutosave = ReturnType<typeof useDraftAutosave>;
