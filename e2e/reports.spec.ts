import {findReports} from '@okolica/server/reports/reportRepository';
import {sql} from 'kysely';
import sharp from 'sharp';

import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {denyLocation} from './support/location';
import {
  REPORT_POINT,
  attachPhoto,
  fillReportForm,
  openLocatedReportForm,
  openMyReports,
  openReportForm,
} from './support/reports';
import {dragByTouch, getScreenPoint} from './support/touch';

const DESCRIPTION = 'Nie świeci latarnia.\nOd tygodnia.';

test.beforeEach(async ({stack}) => {
  await sql`truncate reports restart identity`.execute(stack.database);
});

async function submitOffline(app: AppDriver): Promise<void> {
  await app.setDeviceState('isOnline', false);
  await openLocatedReportForm(app);
  await fillReportForm(app, DESCRIPTION);
  await app.tapButton('Send report');
}

test('acceptance 8: a report submitted offline is Queued', async ({app}) => {
  await submitOffline(app);

  await expect(app.getText('Queued')).toBeVisible();
});

test('acceptance 8: a queued report is Sent after reconnecting', async ({
  app,
  stack,
}) => {
  await submitOffline(app);
  await app.getText('Queued').waitFor();

  await app.setDeviceState('isOnline', true);

  await expect(app.getText('Sent')).toBeVisible();
  await expect(app.getText(/^No\. r-1 /)).toBeVisible();
  expect(await findReports(stack.database)).toMatchObject([
    {description: DESCRIPTION, is_inside_boundary: true, ...REPORT_POINT},
  ]);
});

test('acceptance 9: a 5-character description blocks the submission', async ({
  app,
  stack,
}) => {
  await openLocatedReportForm(app);
  await fillReportForm(app, 'Lampa');

  await app.tapButton('Send report');

  await expect(
    app.getText('The description needs at least 10 characters.'),
  ).toBeInViewport();
  expect(await findReports(stack.database)).toEqual([]);
});

test('acceptance 11: with location denied the form asks for a pin', async ({
  app,
  stack,
}) => {
  await denyLocation(app);
  await openReportForm(app);
  await app.tapButton('Use my location');
  await fillReportForm(app, DESCRIPTION);

  await app.tapButton('Send report');

  await expect(
    app.getText('Mark the location with a pin on the map.'),
  ).toBeInViewport();
  await expect(app.map.pin).toBeHidden();
  expect(await findReports(stack.database)).toEqual([]);
});

test('sends the location that the pin was dragged to', async ({app, stack}) => {
  const expectedPoint = {lat: 52.1, lon: 21.0008};
  await openLocatedReportForm(app);
  await fillReportForm(app, DESCRIPTION);
  const start = await getScreenPoint(app.map.pin);
  const {x} = await app.map.projectPoint(expectedPoint);

  await dragByTouch(app.page, start, {x, y: start.y});
  await app.tapButton('Send report');

  await expect(app.getText('Sent')).toBeVisible();
  expect(await findReports(stack.database)).toMatchObject([
    {
      lat: expect.closeTo(expectedPoint.lat, 4),
      lon: expect.closeTo(expectedPoint.lon, 4),
    },
  ]);
});

test('stores a report once when the response is lost after the commit', async ({
  app,
  stack,
}) => {
  stack.proxy.setFault('reports', 'dropResponse');
  await openLocatedReportForm(app);
  await fillReportForm(app, DESCRIPTION);
  await app.tapButton('Send report');
  await expect(app.getText(/is not responding/)).toBeVisible();
  expect(await findReports(stack.database)).toHaveLength(1);

  stack.proxy.setFault('reports', 'none');
  await openMyReports(app);

  await expect(app.getText(/^No\. r-1 /)).toBeVisible();
  expect(await findReports(stack.database)).toHaveLength(1);
});

test('sends a queued photo after the app was killed', async ({app, stack}) => {
  stack.proxy.setFault('reports', 'hang');
  await openLocatedReportForm(app);
  await fillReportForm(app, DESCRIPTION);
  await attachPhoto(app);
  await app.tapButton('Send report');
  await expect(app.getText('Sending…')).toBeVisible();
  await app.page.goto('about:blank');

  stack.proxy.setFault('reports', 'none');
  await openMyReports(app);

  await expect(app.getText('Sent')).toBeVisible();
  expect(await findReports(stack.database)).toMatchObject([{has_photo: true}]);
});

test('keeps a camera photo as an upright JPEG of 1600 px without EXIF', async ({
  app,
}) => {
  await openLocatedReportForm(app);

  await attachPhoto(app);

  const bytes = await app.page
    .locator('img[alt="Photo of the report"]')
    .evaluate(async ({src}: HTMLImageElement) => {
      const response = await fetch(src);
      return new Uint8Array(await response.arrayBuffer());
    });
  const metadata = await sharp(bytes).metadata();
  expect(metadata).toMatchObject({format: 'jpeg', width: 1200, height: 1600});
  expect(metadata.exif).toBeUndefined();
});
