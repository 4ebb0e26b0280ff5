import {buildWmsLayer} from '@test/builders/wmsLayers';
import {AERIAL, NOISE, PLOTS, ZONING} from '@test/layers/sampleLayers';

import {buildCatalogueItems, filterLayers} from './catalogueItems';

const FLOOD_HAZARD = buildWmsLayer({
  id: 'flood-hazard',
  title: 'Zagrożenie powodziowe',
  group: 'Środowisko',
  description: 'Głębokość wody (1%)',
});

it.each(['ZAGROZENIE', '  powodz   zagroż ', 'srodowisko', 'glebokosc', '(1%'])(
  'finds a layer by "%s"',
  filter => {
    expect(filterLayers([ZONING, FLOOD_HAZARD], filter)).toEqual([
      FLOOD_HAZARD,
    ]);
  },
);

it('keeps every layer for a blank filter', () => {
  expect(filterLayers([ZONING, NOISE], ' ')).toEqual([ZONING, NOISE]);
});

it('groups layers in order of first appearance, with ungrouped ones last', () => {
  const items = buildCatalogueItems([AERIAL, ZONING, NOISE, PLOTS], 'Other');

  expect(items.map(item => item.group ?? item.layer.id)).toEqual([
    'Planning',
    'zoning',
    'plots',
    'Environment',
    'noise',
    'Other',
    'aerial',
  ]);
});

it('has no heading when no layer has a group', () => {
  expect(buildCatalogueItems([AERIAL], 'Other')).toEqual([
    {type: 'layer', layer: AERIAL},
  ]);
});
