import {type LatLon, isInsideArea} from '@okolica/core/geo/geometry';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

import {CoordinatesRow} from '@/components/CoordinatesRow';
import {Notice} from '@/components/Notice';
import {useMapActions} from '@/hooks/useMapActions';
import {usePlatform} from '@/platform/PlatformContext';

import {MapSheet} from '../components/MapSheet';
import {SheetHeader} from '../components/SheetHeader';
import {PointActions} from './PointActions';

export function PointSheet({point}: {point: LatLon}) {
  const {t} = useTranslation();
  const {municipality} = usePlatform();
  const {closeSheet, moveCamera} = useMapActions();
  const isInMunicipality = isInsideArea(point, municipality.boundary);

  function handleShowMunicipality() {
    closeSheet();
    moveCamera('municipality');
  }

  return (
    <MapSheet
      header={
        <SheetHeader
          title={t('point.title')}
          subtitle={isInMunicipality ? municipality.name : undefined}
          onClose={closeSheet}
        />
      }
      footer={<PointActions point={point} />}
      onClose={closeSheet}>
      {!isInMunicipality && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          text={t('point.outsideMunicipality')}
          action={{
            label: t('map.showMunicipality'),
            onPress: handleShowMunicipality,
          }}
        />
      )}
      <CoordinatesRow point={point} />
    </MapSheet>
  );
}
