import {buildAddress, buildPlot} from '@test/builders/searchItems';

import {getSearchItemTarget} from './getSearchItemTarget';

it.each([
  ['an address', buildAddress('Polna 1')],
  [
    'a plot with an empty polygon',
    buildPlot('p-1', {polygon: {type: 'Polygon', coordinates: []}}),
  ],
])('centres on the point of %s', (_description, item) => {
  expect(getSearchItemTarget(item)).toEqual({
    center: {lat: 52.1, lon: 21},
    zoom: 17,
  });
});
