import {getBounds} from '@okolica/core/geo/bounds';
import type {SearchItem} from '@okolica/core/search/searchItem';
import {
  type Database,
  connectDatabase,
} from '@okolica/server/database/database';
import {migrateDatabase} from '@okolica/server/database/migrate';
import {importFile} from '@okolica/server/import/importFile';
import {readPublication} from '@okolica/server/search/searchItemRepository';
import type {DatasetName} from '@okolica/server/search/tables';
import {expect, test} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import path from 'node:path';

import {
  type TemporaryDatabase,
  createTemporaryDatabase,
} from '../dev/backend/databases';
import {MUNICIPALITY_FILES} from '../dev/backend/importMunicipality';
import {BOROWIN_DIRECTORY} from '../dev/defaults';
import {requireExternalPath} from './externalData';

let temporaryDatabase: TemporaryDatabase;
let database: Database;

test.beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = await connectDatabase(temporaryDatabase.url);
  await migrateDatabase(database);
});

test.afterEach(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

async function importItems(
  datasetName: DatasetName,
  filePath: string,
): Promise<SearchItem[]> {
  await importFile(database, datasetName, filePath);
  return (await readPublication(database)).items;
}

function expectPosition(lat: number, lon: number, decimals = 3) {
  return {
    lat: expect.closeTo(lat, decimals),
    lon: expect.closeTo(lon, decimals),
  };
}

test.describe('files from Polish registers', () => {
  const FILES = [
    [
      'plots',
      'plots-kijany-shapefile.zip',
      770,
      {
        id: '061006_2.0004.107',
        label: '107',
        subtitle: 'Kijany',
        ...expectPosition(51.337, 22.778, 2),
      },
    ],
    [
      'plots',
      'plots-uldk-epsg2180.geojson',
      64,
      {
        id: '180105_2.0013.135',
        subtitle: '0013',
        ...expectPosition(49.256, 22.722, 2),
      },
    ],
    [
      'plots',
      'plots-hel-egib-epsg2177.gml',
      1,
      {
        id: '221101_1.0001.34/6',
        label: '34/6',
        ...expectPosition(54.6, 18.8, 1),
      },
    ],
    [
      'addresses',
      'addresses-prg-2012.gml',
      2,
      {
        label: 'Podgórna 2',
        subtitle: 'Konotop',
        postcode: '67-416',
        ...expectPosition(51.9298, 15.9121),
      },
    ],
    [
      'addresses',
      'addresses-prg-2021.gml',
      3,
      {
        label: 'Inwalidów Wojennych 1A',
        subtitle: 'Rzepin',
        ...expectPosition(52.3434, 14.8391),
      },
    ],
  ] as const;

  for (const [datasetName, fileName, expectedCount, expectedItem] of FILES) {
    test(`imports ${fileName}`, async () => {
      const filePath = requireExternalPath(`imports/${fileName}`);

      const items = await importItems(datasetName, filePath);

      expect(items).toHaveLength(expectedCount);
      expect(items).toContainEqual(expect.objectContaining(expectedItem));
    });
  }

  test('refuses plots-legnica-no-geometry.gml', async () => {
    const filePath = requireExternalPath(
      'imports/plots-legnica-no-geometry.gml',
    );

    await expect(importItems('plots', filePath)).rejects.toThrow(
      'there is no geometry',
    );
  });
});

test.describe('files that ogr2ogr writes from Borowin', () => {
  const CONVERSIONS: [DatasetName, fileName: string, options: string][] = [
    ['plots', 'plots.gpkg', '-t_srs EPSG:2180 -nlt MULTISURFACE'],
    ['plots', 'plots.shp.zip', '-t_srs EPSG:2178 -lco ENCODING=CP1250'],
    ['plots', 'plots.gml', '-t_srs EPSG:2178'],
    ['plots', 'plots.geojson', '-t_srs EPSG:2180 -dim XYZ'],
    ['plots', 'plots.csv', '-t_srs EPSG:2180 -lco GEOMETRY=AS_WKT'],
    ['addresses', 'addresses.gpkg', '-t_srs EPSG:2178'],
    ['addresses', 'addresses.shp.zip', '-t_srs EPSG:2180 -lco ENCODING=UTF-8'],
    ['addresses', 'addresses.gml', '-t_srs EPSG:4326'],
    [
      'addresses',
      'addresses.xlsx',
      '-t_srs EPSG:4326 -oo KEEP_GEOM_COLUMNS=YES',
    ],
    ['addresses', 'addresses.csv', '-t_srs EPSG:2180 -lco GEOMETRY=AS_XY'],
    ['public-points', 'points.gpkg', '-t_srs EPSG:3857 -nlt MULTIPOINT'],
    ['public-points', 'points.shp', '-t_srs EPSG:2178 -lco ENCODING=UTF-8'],
    [
      'public-points',
      'points.xlsx',
      '-t_srs EPSG:4326 -oo KEEP_GEOM_COLUMNS=YES',
    ],
  ];
  const SOURCE_OPTIONS =
    '-s_srs EPSG:4326 -oo X_POSSIBLE_NAMES=lon -oo Y_POSSIBLE_NAMES=lat -oo KEEP_GEOM_COLUMNS=NO';

  function getSourcePath(datasetName: DatasetName): string {
    return path.join(BOROWIN_DIRECTORY, MUNICIPALITY_FILES[datasetName]);
  }

  function convertSource(
    datasetName: DatasetName,
    fileName: string,
    options: string,
  ): string {
    const outputPath = test.info().outputPath(fileName);
    execFileSync(
      'ogr2ogr',
      [
        outputPath,
        getSourcePath(datasetName),
        ...`${options} ${SOURCE_OPTIONS}`.split(' '),
      ],
      {stdio: 'pipe'},
    );
    return outputPath;
  }

  /** A plot's inner point depends on the projection, so only its outline is compared. */
  function toComparable({updatedAt, lat, lon, polygon, ...item}: SearchItem) {
    return {
      ...item,
      position: polygon ? [polygon.type, getBounds(polygon)] : [lat, lon],
    };
  }

  for (const [datasetName, fileName, options] of CONVERSIONS) {
    test(`${fileName} (${options}) gives the items of its source`, async () => {
      await importItems(
        'boundary',
        convertSource('boundary', 'boundary.gpkg', '-t_srs EPSG:2180'),
      );
      const expectedItems = await importItems(
        datasetName,
        getSourcePath(datasetName),
      );

      const items = await importItems(
        datasetName,
        convertSource(datasetName, fileName, options),
      );

      expect(items.map(toComparable)).toEqual(expectedItems.map(toComparable));
    });
  }
});
