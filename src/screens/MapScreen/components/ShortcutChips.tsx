import Crosshair from 'lucide-react-native/icons/crosshair';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {Chip} from '@/components/Chip';
import {Row} from '@/components/Stack';
import {useMapActions} from '@/hooks/useMapActions';
import {useStackNavigation} from '@/hooks/useStackNavigation';

/** In a narrower window both labels fit in one row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;

export function ShortcutChips() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {openSheet} = useMapActions();
  const hasIcons = useSafeAreaFrame().width >= MIN_WIDTH_FOR_ICONS;

  return (
    <Row $gap={8} $canWrap pointerEvents="box-none">
      <Chip
        variant="floating"
        icon={hasIcons ? Crosshair : undefined}
        label={t('map.coordinates')}
        onPress={() => navigation.navigate('Coordinates')}
      />
      <Chip
        variant="floating"
        icon={hasIcons ? Share2 : undefined}
        label={t('map.shareLocation')}
        onPress={() => openSheet({type: 'shareLocation'})}
      />
    </Row>
  );
}
