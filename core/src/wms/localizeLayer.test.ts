import {buildWmsLayer} from '@test/builders/wmsLayers';

import {localizeLayer} from './localizeLayer';

const layer = buildWmsLayer({
  title: 'Działki',
  attribution: 'Starostwo',
  featureInfo: {
    format: 'application/json',
    attributes: [
      {name: 'number', label: 'Numer'},
      {name: 'precinct', label: 'Obręb'},
    ],
  },
  translations: {en: {title: 'Plots', attributeLabels: {number: 'Number'}}},
});

it('keeps the Polish texts in Polish', () => {
  expect(localizeLayer(layer, 'pl')).toEqual(layer);
});

it('uses the English texts that exist', () => {
  expect(localizeLayer(layer, 'en')).toMatchObject({
    title: 'Plots',
    attribution: 'Starostwo',
  });
});

it('translates attribute labels', () => {
  const {attributes} = localizeLayer(layer, 'en').featureInfo;

  expect(attributes.map(({label}) => label)).toEqual(['Number', 'Obręb']);
});
