import type {SearchItem} from '@okolica/core/search/searchItem';

import {Badge} from '@/components/Badge';
import {CoordinatesRow} from '@/components/CoordinatesRow';
import {Column} from '@/components/Stack';
import {useMapActions} from '@/hooks/useMapActions';
import {useSearchItemDisplay} from '@/hooks/useSearchItemDisplay';

import {MapSheet} from '../components/MapSheet';
import {SheetHeader} from '../components/SheetHeader';
import {PointActions} from '../point/PointActions';
import {AddressDetails} from './AddressDetails';
import {PlotDetails} from './PlotDetails';
import {PublicPointDetails} from './PublicPointDetails';

const DETAILS_BY_KIND = {
  poi: PublicPointDetails,
  plot: PlotDetails,
  address: AddressDetails,
};

export function SearchResultSheet({item}: {item: SearchItem}) {
  const {closeSheet} = useMapActions();
  const {icon, tone, kindLabel, areaName} = useSearchItemDisplay(item);
  const Details = DETAILS_BY_KIND[item.kind];
  const point = {lat: item.lat, lon: item.lon};
  const sharedName =
    item.kind === 'plot'
      ? `${kindLabel} ${item.label} (${areaName})`
      : item.label;

  return (
    <MapSheet
      header={
        <SheetHeader
          badge={<Badge label={kindLabel} tone={tone} icon={icon} />}
          title={item.label}
          subtitle={areaName}
          onClose={closeSheet}
        />
      }
      footer={<PointActions point={point} name={sharedName} />}
      onClose={closeSheet}>
      <Column>
        <Details item={item} />
        <CoordinatesRow point={point} />
      </Column>
    </MapSheet>
  );
}
