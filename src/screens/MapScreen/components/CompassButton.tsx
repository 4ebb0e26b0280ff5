import {useAtomValue} from 'jotai';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import {useTranslation} from 'react-i18next';

import {viewportAtom} from '@/atoms/mapAtoms';
import {IconButton} from '@/components/IconButton';
import {useMapActions} from '@/hooks/useMapActions';

export function CompassButton() {
  const {t} = useTranslation();
  const viewport = useAtomValue(viewportAtom);
  const {moveCamera} = useMapActions();

  if (!viewport || Math.round(viewport.bearing) % 360 === 0) {
    return null;
  }
  return (
    <IconButton
      variant="floating"
      icon={Navigation2}
      colorName="danger"
      label={t('map.resetNorth')}
      style={{transform: [{rotate: `${-viewport.bearing}deg`}]}}
      onPress={() => moveCamera({center: viewport.center, bearing: 0})}
    />
  );
}
