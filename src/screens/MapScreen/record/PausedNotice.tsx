import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {useLocationProblem} from '@/hooks/useLocationProblem';
import {FinishActiveRouteSheet} from '@/modals/FinishActiveRouteSheet';
import type {Recording} from '@/services/routes/Recording';

/** Says why the route is paused, and what must change before it can resume. */
export function PausedNotice({recording}: {recording: Recording}) {
  const {t} = useTranslation();
  const locationProblem = useLocationProblem();
  const [isFinishSheetOpen, setIsFinishSheetOpen] = useState(false);
  const {route, interruption} = recording;
  const text = t(`routes.notice.${interruption ?? 'paused'}`);

  if (interruption === 'writeFailed') {
    return <Notice tone="danger" text={text} />;
  }
  if (locationProblem) {
    return (
      <Notice
        tone="warning"
        text={`${text} ${locationProblem.description}`}
        action={locationProblem.action}
      />
    );
  }
  return (
    <>
      <Notice
        tone={interruption ? 'brand' : 'neutral'}
        text={text}
        action={{
          label: t('routes.record.startAnother'),
          onPress: () => setIsFinishSheetOpen(true),
        }}
      />
      {isFinishSheetOpen && (
        <FinishActiveRouteSheet
          routeName={route.name}
          onClose={() => setIsFinishSheetOpen(false)}
        />
      )}
    </>
  );
}
