import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import type {JSONColumnType} from 'kysely';

export interface CatalogueTables {
  catalogue_entries: {
    id: string;
    position: number;
    entry: JSONColumnType<WmsLayer>;
  };
}
