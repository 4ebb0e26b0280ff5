import {fireEvent, screen} from '@testing-library/react-native';

import {buildReport, storeReports} from '@test/builders/reports';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {renderMyReports} from '@test/reports/renderReports';

async function renderDetail(report) {
  const app = await renderMyReports(storeReports(createFakeDevice(), [report]));
  await app.pressControl(/Lighting/);
  return app;
}

it('shows the photo, map, text, dates and number of a report', async () => {
  jest.setSystemTime(new Date(2026, 1, 1));
  const report = buildReport('Sent', {
    photoFileName: 'lamp.jpg',
    createdAt: new Date(2026, 0, 4, 9, 5).toISOString(),
    sentAt: new Date(2026, 0, 5, 14, 20).toISOString(),
  });

  const {map} = await renderDetail(report);

  expect(screen.getByLabelText('Photo of the report')).toHaveProp('source', {
    uri: 'file:///documents/lamp.jpg',
  });
  expect(map.getProps().marker.point).toEqual(report.location);
  expect(screen.getByText(report.description)).toBeOnTheScreen();
  expect(screen.getByText('4 January, 9:05')).toBeOnTheScreen();
  expect(screen.getByText('5 January, 14:20')).toBeOnTheScreen();
  expect(screen.getByText('r-88')).toBeOnTheScreen();
});

it('says when the photo is gone', async () => {
  await renderDetail(buildReport('Sent', {photoFileName: 'lamp.jpg'}));

  fireEvent(screen.getByLabelText('Photo of the report'), 'error');

  expect(
    screen.getByText('The photo is no longer on your phone.'),
  ).toBeOnTheScreen();
});

it('shows the number that a retried report receives', async () => {
  const {pressControl} = await renderDetail(buildReport('Failed'));

  await pressControl('Retry');

  expect(screen.getByText('r-1')).toBeOnTheScreen();
});

it('returns to the list after a deletion', async () => {
  const {pressControl} = await renderDetail(buildReport('Draft'));
  await pressControl('Delete');

  await pressControl('Delete');

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

it('shows a Sent report on the home map', async () => {
  const report = buildReport('Sent');
  const {map, pressControl} = await renderDetail(report);

  await pressControl('Show on the map');

  expect(map.getProps()).toMatchObject({
    accessibilityLabel: 'Map: Borowin',
    marker: {point: report.location},
  });
});
