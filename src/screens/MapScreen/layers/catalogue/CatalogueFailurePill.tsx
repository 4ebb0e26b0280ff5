import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/Chip';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';

/** Enabled layers cannot be drawn without a copy of the catalogue. */
export function CatalogueFailurePill() {
  const {t} = useTranslation();
  const {catalogue, choices} = useServices().layers;
  const {copy, isFetching, hasFailed} = useObservable(catalogue);
  const hasEnabledChoice = useObservable(choices).some(
    choice => choice.isEnabled,
  );

  if (copy || isFetching || !hasFailed || !hasEnabledChoice) {
    return null;
  }
  return (
    <Chip
      variant="floating"
      icon={CloudOff}
      iconColorName="danger"
      label={t('layers.pill.catalogueFailed')}
      actionLabel={t('layers.fix.retry')}
      onPress={() => void catalogue.revalidate()}
    />
  );
}
