import Info from 'lucide-react-native/icons/info';
import Satellite from 'lucide-react-native/icons/satellite';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/Chip';
import {
  type LocationState,
  canReceiveFixes,
  canReceivePreciseFixes,
} from '@/services/location/LocationState';

interface LocationStatusChipProps {
  state: LocationState;
  onProblemPress: () => void;
}

/** Says why the map cannot follow a precise location yet. */
export function LocationStatusChip({
  state,
  onProblemPress,
}: LocationStatusChipProps) {
  const {t} = useTranslation();

  if (!canReceivePreciseFixes(state)) {
    return (
      <Chip
        variant="floating"
        icon={Info}
        iconColorName="warning"
        label={
          canReceiveFixes(state)
            ? t('location.chip.approximate')
            : t('location.chip.unavailable')
        }
        onPress={onProblemPress}
      />
    );
  }
  return state.status === 'waiting' ? (
    <Chip
      role="status"
      variant="floating"
      icon={Satellite}
      iconColorName="brand"
      label={t('location.chip.waiting')}
    />
  ) : null;
}
