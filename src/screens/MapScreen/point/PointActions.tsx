import type {LatLon} from '@okolica/core/geo/geometry';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';

import {ActionTiles} from '@/components/ActionTiles';
import {useSharePoint} from '@/hooks/useSharePoint';
import {useStackNavigation} from '@/hooks/useStackNavigation';

interface PointActionsProps {
  point: LatLon;
  /** The first line of the shared text. */
  name?: string;
}

export function PointActions({point, name}: PointActionsProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const sharePoint = useSharePoint();

  return (
    <ActionTiles
      actions={[
        {
          label: t('point.report'),
          icon: Megaphone,
          isPrimary: true,
          onPress: () => navigation.navigate('ReportForm', {point}),
        },
        {
          label: t('point.recommend'),
          shortLabel: t('point.recommendShort'),
          icon: Star,
          onPress: () => navigation.navigate('PlaceForm', {point}),
        },
        {
          label: t('point.share'),
          icon: Share2,
          onPress: () => sharePoint(point, name),
        },
      ]}
    />
  );
}
