import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useToast} from '@/hooks/useToast';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

import type {DraftAutosave} from '../hooks/useDraftAutosave';

/** When the user leaves the form, says that the draft is saved, or asks first if it is not. */
export function DraftExitGuard({draftState, syncDraft}: DraftAutosave) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  usePreventRemove(draftState === 'unsaved', ({data}) => {
    // The user may have freed space since the write failed.
    if (syncDraft()) {
      showToast(t('reports.form.draftSaved'));
      navigation.dispatch(data.action);
    } else {
      setExitAction(data.action);
    }
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (draftState === 'saved') {
          showToast(t('reports.form.draftSaved'));
        }
      }),
    [draftState, navigation, showToast, t],
  );

  return (
    exitAction && (
      <ConfirmSheet
        icon={TriangleAlert}
        tone="danger"
        title={t('reports.form.unsavedTitle')}
        description={t('reports.form.unsavedDescription')}
        confirmLabel={t('reports.form.leave')}
        cancelLabel={t('reports.form.stay')}
        onConfirm={() => navigation.dispatch(exitAction)}
        onCancel={() => setExitAction(null)}
      />
    )
  );
}
