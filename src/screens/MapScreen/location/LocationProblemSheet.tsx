import LocateOff from 'lucide-react-native/icons/locate-off';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useLocationProblem} from '@/hooks/useLocationProblem';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

interface LocationProblemSheetProps {
  onDecline: () => void;
  onClose: () => void;
}

export function LocationProblemSheet({
  onDecline,
  onClose,
}: LocationProblemSheetProps) {
  const {t} = useTranslation();
  const problem = useLocationProblem();
  const isResolved = problem === null;

  useEffect(() => {
    if (isResolved) {
      onClose();
    }
  }, [isResolved, onClose]);

  return (
    problem && (
      <ConfirmSheet
        icon={LocateOff}
        tone="warning"
        title={problem.title}
        description={problem.description}
        confirmLabel={problem.action.label}
        cancelLabel={t('location.notNow')}
        onConfirm={() => {
          onClose();
          problem.action.onPress();
        }}
        onCancel={() => {
          onClose();
          onDecline();
        }}
      />
    )
  );
}
