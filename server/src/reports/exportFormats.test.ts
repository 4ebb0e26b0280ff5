import {parse} from 'csv-parse/sync';

import {EXPORT_FORMATTERS} from './exportFormats';

const REPORT = {
  server_id: 'r-1',
  received_at: new Date('2026-01-05T13:20:00Z'),
  description: 'Złamana gałąź',
  is_inside_boundary: false,
  lat: 52.1,
  lon: 21.05,
};

function readCsvRows(report) {
  return parse(EXPORT_FORMATTERS.csv([report]), {
    bom: true,
    columns: true,
    delimiter: ';',
    // Excel ends a row at either.
    record_delimiter: ['\r\n', '\n'],
  });
}

it('starts the CSV with a byte order mark and a header', () => {
  expect(EXPORT_FORMATTERS.csv([])).toMatch(/^\ufeff"?server_id"?;/);
});

it('writes decimal commas and Polish time in the CSV', () => {
  expect(readCsvRows(REPORT)).toMatchObject([
    {
      lat: '52,1',
      received_at: '2026-01-05 14:20:00',
      is_inside_boundary: 'false',
    },
  ]);
});

it.each(['=SUM(A1:A9)', '+48 600 100 200', '- dziura', '@urząd'])(
  'keeps "%s" from becoming a formula',
  description => {
    expect(readCsvRows({...REPORT, description})).toMatchObject([
      {description: `'${description}`},
    ]);
  },
);

it.each(['Dziura\n=1+1', 'Dziura;=1+1', 'Dziura";=1+1'])(
  'keeps %j in one cell',
  description => {
    expect(readCsvRows({...REPORT, description})).toMatchObject([
      {description},
    ]);
  },
);

it('writes GeoJSON points with the longitude first', () => {
  expect(JSON.parse(EXPORT_FORMATTERS.geojson([REPORT]))).toMatchObject({
    type: 'FeatureCollection',
    features: [
      {
        geometry: {type: 'Point', coordinates: [21.05, 52.1]},
        properties: {server_id: 'r-1', description: 'Złamana gałąź'},
      },
    ],
  });
});
