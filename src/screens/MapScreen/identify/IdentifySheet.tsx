import type {LatLon} from '@okolica/core/geo/geometry';
import {useTranslation} from 'react-i18next';

import {useMapActions} from '@/hooks/useMapActions';

import {MapSheet} from '../components/MapSheet';
import {SheetHeader} from '../components/SheetHeader';
import {PointActions} from '../point/PointActions';
import {LayerResultList} from './LayerResultList';

export function IdentifySheet({point}: {point: LatLon}) {
  const {t} = useTranslation();
  const {closeSheet} = useMapActions();

  return (
    <MapSheet
      header={
        <SheetHeader
          title={t('identify.title')}
          subtitle={t('identify.subtitle')}
          onClose={closeSheet}
        />
      }
      footer={<PointActions point={point} />}
      onClose={closeSheet}>
      <LayerResultList key={`${point.lat},${point.lon}`} point={point} />
    </MapSheet>
  );
}
