import type {DatasetName} from '../../search/tables';
import type {Dataset} from './Dataset';
import {addresses} from './addresses';
import {boundary} from './boundary';
import {plots} from './plots';
import {publicPoints} from './publicPoints';

export const DATASETS: Record<DatasetName, Dataset> = {
  boundary,
  'public-points': publicPoints,
  addresses,
  plots,
};
