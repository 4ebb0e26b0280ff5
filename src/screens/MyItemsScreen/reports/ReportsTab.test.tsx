import {screen} from '@testing-library/react-native';

import {buildReport, buildReportId, storeReports} from '@test/builders/reports';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {enterDescription, renderMyReports} from '@test/reports/renderReports';

function renderList(...reports) {
  return renderMyReports(storeReports(createFakeDevice(), reports));
}

it('lists the newest report first', async () => {
  await renderList(
    buildReport('Sent', {description: 'Older report'}),
    buildReport('Draft', {
      id: buildReportId(1),
      description: 'Newer report',
      createdAt: '2026-02-01T10:00:00.000Z',
    }),
  );

  expect(screen.getAllByText(/er report/)[0]).toHaveTextContent('Newer report');
});

it("shows the server's reason for a refusal", async () => {
  const {server, pressControl} = await renderList(buildReport('Failed'));
  server.fault = {status: 422, data: {message: 'This is a county road.'}};

  await pressControl('Retry');

  expect(screen.getByText('This is a county road.')).toBeOnTheScreen();
});

it('says when the next attempt is', async () => {
  jest.setSystemTime(new Date(2026, 0, 5, 14, 19, 55));
  const {server, pressControl} = await renderList(buildReport('Failed'));
  server.fault = 'networkError';

  await pressControl('Retry');

  expect(
    screen.getByText(
      'The municipality’s server is not responding. Attempt 2 of 5 at 14:20.',
    ),
  ).toBeOnTheScreen();
});

it('sends a waiting report on Send now', async () => {
  const {server, pressControl} = await renderList(buildReport('Failed'));
  server.fault = 'networkError';
  await pressControl('Retry');
  server.fault = null;

  await pressControl('Send now');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('sends an edited report under its first id', async () => {
  const report = buildReport('Failed');
  const {server, pressControl} = await renderList(report);
  await pressControl('Edit');
  await enterDescription('Two lamps are out');

  await pressControl('Send report');

  expect(server.reports.get(report.id).description).toBe('Two lamps are out');
});

it('leaves a report Failed when its form is closed unchanged', async () => {
  const {pressControl} = await renderList(buildReport('Failed'));
  await pressControl('Edit');

  await pressControl('Back');

  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

it.each(['Draft', 'Failed'])(
  'deletes a %s report after a confirmation',
  async status => {
    const {pressControl} = await renderList(buildReport(status));
    await pressControl('Delete');

    await pressControl('Delete');

    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  },
);

it('offers no change to a Sent report', async () => {
  await renderList(buildReport('Sent'));

  expect(
    screen.queryByRole('button', {name: /Edit|Delete/}),
  ).not.toBeOnTheScreen();
});

it('lists the other reports beside a corrupt one', async () => {
  const device = storeReports(createFakeDevice(), [buildReport('Sent')]);
  device.userStorage.set('report/corrupt', '{"id":');

  await renderMyReports(device);

  expect(screen.getByText(/1 entry could not be read/)).toBeOnTheScreen();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});
