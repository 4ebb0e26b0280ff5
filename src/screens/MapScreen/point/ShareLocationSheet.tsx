import {useSetAtom} from 'jotai';
import Share2 from 'lucide-react-native/icons/share-2';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {isFollowingLocationAtom} from '@/atoms/mapAtoms';
import {Button} from '@/components/Button';
import {CoordinatesRow} from '@/components/CoordinatesRow';
import {DetailRow} from '@/components/DetailRow';
import {LocationStatusNotice} from '@/components/LocationStatusNotice';
import {Column} from '@/components/Stack';
import {useFormatters} from '@/hooks/useFormatters';
import {useLocation} from '@/hooks/useLocation';
import {useMapActions} from '@/hooks/useMapActions';
import {useSharePoint} from '@/hooks/useSharePoint';

import {MapSheet} from '../components/MapSheet';
import {SheetHeader} from '../components/SheetHeader';

export function ShareLocationSheet() {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatters();
  const {closeSheet} = useMapActions();
  const {fix} = useLocation(true);
  const sharePoint = useSharePoint();
  const setIsFollowingLocation = useSetAtom(isFollowingLocationAtom);
  const hasFix = fix !== null;

  // The map shows the point that will be shared.
  useEffect(
    () => setIsFollowingLocation(hasFix),
    [hasFix, setIsFollowingLocation],
  );

  return (
    <MapSheet
      header={
        <SheetHeader
          title={t('point.shareLocation.title')}
          subtitle={t('point.shareLocation.description')}
          onClose={closeSheet}
        />
      }
      footer={
        <Button
          icon={Share2}
          label={t('point.share')}
          isDisabled={!hasFix}
          onPress={() =>
            fix && sharePoint(fix, t('point.shareLocation.sharedName'))
          }
        />
      }
      onClose={closeSheet}>
      <LocationStatusNotice />
      {fix && (
        <Column>
          <CoordinatesRow point={fix} />
          <DetailRow
            label={t('point.shareLocation.accuracy')}
            value={`±${formatQuantity(fix.accuracyM, 'm')}`}
          />
        </Column>
      )}
    </MapSheet>
  );
}
