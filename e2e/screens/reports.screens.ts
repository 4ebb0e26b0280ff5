import {buildReport, buildReportId} from '@test/builders/reports';

import {test} from '../support/fixtures';
import {inspectScreen} from '../support/inspectScreen';
import {denyLocation} from '../support/location';
import {
  attachPhoto,
  fillReportForm,
  openLocatedReportForm,
  openMyReports,
  openReportForm,
} from '../support/reports';

const DESCRIPTION = 'Nie świeci latarnia przy przejściu dla pieszych.';

const DRAFT = buildReport('Draft', {
  id: buildReportId(1),
  category: 'greenery',
  description: 'Złamana gałąź nad chodnikiem',
  createdAt: '2026-01-03T08:05:00.000Z',
});
const SENT = buildReport('Sent', {
  id: buildReportId(2),
  category: 'roads',
  description:
    'Głęboka dziura na prawym pasie, tuż za przystankiem. Po deszczu jej nie widać, a kierowcy omijają ją po chodniku.',
});
const FAILED = buildReport('Failed', {
  id: buildReportId(3),
  category: 'waste',
  description: 'Worki z gruzem przy wejściu do lasu.',
  createdAt: '2026-01-06T10:00:00.000Z',
});
const QUEUED = buildReport('Queued', {
  id: buildReportId(4),
  description: DESCRIPTION,
  createdAt: '2026-01-07T10:00:00.000Z',
});

test('report-form-empty', async ({app}) => {
  await openReportForm(app);
  await inspectScreen(app);
});

test('report-form-located', async ({app}) => {
  await openLocatedReportForm(app);
  await fillReportForm(app, DESCRIPTION);
  await inspectScreen(app);
});

test('report-form-errors', async ({app}) => {
  await denyLocation(app);
  await openReportForm(app);
  await app.tapButton(app.t('reports.locationField.useMyLocation'));
  await app.tapButton(app.t('reports.form.submit'));
  await app.getText(app.t('reports.form.locationRequired')).waitFor();
  await inspectScreen(app);
});

test('report-form-outside', async ({app}) => {
  await openLocatedReportForm(app, {lat: 52.135, lon: 21.055});
  await app.getText(app.t('reports.locationField.outside')).waitFor();
  await inspectScreen(app);
});

test('report-form-picker', async ({app}) => {
  await openLocatedReportForm(app);
  await app.tapButton(app.t('reports.locationField.expand'));
  await inspectScreen(app);
});

test('report-form-photo', async ({app}) => {
  await openLocatedReportForm(app);
  await attachPhoto(app);
  await app
    .getText(app.t('reports.form.privacyPolicy'))
    .scrollIntoViewIfNeeded();
  await inspectScreen(app);
});

test('report-form-photo-failed', async ({app}) => {
  await openLocatedReportForm(app);
  await attachPhoto(app, Buffer.from('not an image'));
  await app.getText(app.t('reports.photo.failed')).scrollIntoViewIfNeeded();
  await inspectScreen(app);
});

test('report-form-camera-denied', async ({app}) => {
  await app.setDeviceState('isCameraAllowed', false);
  await openLocatedReportForm(app);
  await app.tapButton(app.t('reports.photo.take'));
  await app
    .getText(app.t('reports.form.privacyPolicy'))
    .scrollIntoViewIfNeeded();
  await inspectScreen(app);
});

test('report-form-storage-full', async ({app}) => {
  await openLocatedReportForm(app);
  await app.setDeviceState('isStorageFull', true);
  await fillReportForm(app, DESCRIPTION);
  await app.tapButton(app.t('common.back'));
  await inspectScreen(app);
});

test('report-list-empty', async ({app}) => {
  await openMyReports(app);
  await inspectScreen(app);
});

test('report-list-offline', async ({app}) => {
  await app.setDeviceState('isOnline', false);
  await openMyReports(app, [DRAFT, SENT, FAILED, QUEUED]);
  await inspectScreen(app);
});

test('report-list-retrying', async ({app, stack}) => {
  stack.proxy.setFault('reports', 'loginPage');
  await openMyReports(app, [
    QUEUED,
    buildReport('Draft', {category: null, description: ''}),
  ]);
  await app.getButton(app.t('reports.actions.sendNow')).waitFor();
  await inspectScreen(app);
});

test('report-list-delete', async ({app}) => {
  await openMyReports(app, [FAILED]);
  await app.tapButton(app.t('common.delete'));
  await inspectScreen(app);
});

test('report-detail-sent', async ({app}) => {
  await openLocatedReportForm(app);
  await fillReportForm(app, DESCRIPTION);
  await attachPhoto(app);
  await app.tapButton(app.t('reports.form.submit'));
  await app.getText(app.t('reports.statuses.Sent')).tap();
  await app.page.getByRole('status').waitFor({state: 'hidden'});
  await inspectScreen(app);
});

test('report-detail-queued', async ({app, stack}) => {
  stack.proxy.setFault('reports', 'rateLimit');
  await openMyReports(app, [QUEUED]);
  await app.getText(QUEUED.description).tap();
  await inspectScreen(app);
});

test('report-detail-failed', async ({app}) => {
  await openMyReports(app, [{...QUEUED, photoFileName: 'missing.jpg'}]);
  await app.getText(app.t('reports.statuses.Failed')).tap();
  await app.getText(app.t('reports.photo.missing')).waitFor();
  await inspectScreen(app);
});

test('report-detail-draft', async ({app}) => {
  await openMyReports(app, [DRAFT]);
  await app.getText(DRAFT.description).tap();
  await inspectScreen(app);
});
