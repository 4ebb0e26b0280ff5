import {execFileSync} from 'node:child_process';

import {BOROWIN_WALK} from '../dev/borowinWalk';
import {expect, test} from '../e2e/support/fixtures';
import {exportKml, replayTrack, startRecording} from '../e2e/support/routes';

const ROUTE_NAME = 'Łąka & las <2>';
const PREVIEW_ALTITUDE_M = 110;
const TRACK = BOROWIN_WALK.filter((_point, index) => index % 10 === 0);

function readWithGdal(filePath: string): unknown {
  return JSON.parse(
    execFileSync('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', filePath], {
      encoding: 'utf8',
    }),
  );
}

// Polish writes decimal commas, which must not reach the file.
test.use({locale: 'pl-PL'});

test('GDAL reads the name and the coordinates of an exported route', async ({
  app,
}) => {
  await replayTrack(app, TRACK.slice(0, 1));
  await app.launch();
  await startRecording(app);
  await replayTrack(app, TRACK);
  await app.tapButton(app.t('routes.record.stop'));
  await app.tapButton(app.t('routes.rename.title'));
  await app.page.getByLabel(app.t('routes.rename.label')).fill(ROUTE_NAME);
  await app.tapButton(app.t('common.save'));

  const {filePath} = await exportKml(app);

  expect(readWithGdal(filePath)).toMatchObject({
    features: [
      {
        properties: {Name: ROUTE_NAME},
        geometry: {
          type: 'LineString',
          coordinates: TRACK.map(({lat, lon}) => [
            expect.closeTo(lon, 6),
            expect.closeTo(lat, 6),
            PREVIEW_ALTITUDE_M,
          ]),
        },
      },
    ],
  });
});
