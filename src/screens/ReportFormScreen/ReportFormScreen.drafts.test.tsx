import {screen} from '@testing-library/react-native';

import {
  createLocatedDevice,
  enterDescription,
  renderMyReports,
  renderReportForm,
} from '@test/reports/renderReports';

it('keeps typed input as a draft on leaving', async () => {
  const {pressControl} = await renderReportForm();
  await enterDescription('Lampa');

  await pressControl('Back');

  expect(screen.getByText('Lampa')).toBeOnTheScreen();
  expect(screen.getByText('Draft saved in Mine › Reports')).toBeOnTheScreen();
});

it('restores every field after the app is killed', async () => {
  const killedApp = await renderReportForm(createLocatedDevice());
  await killedApp.pressControl('Take a photo');
  await killedApp.fillForm('A deep pot');
  killedApp.unmount();
  killedApp.device.geolocation.permission = 'blocked';

  const {map, pressControl} = await renderMyReports(killedApp.device);
  await pressControl('Edit');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('A deep pot');
  expect(screen.getByRole('radio', {name: 'Roads'})).toBeChecked();
  expect(screen.getByLabelText('Photo of the report')).toBeOnTheScreen();
  expect(map.getProps().marker.point).toEqual({lat: 52.11, lon: 21.01});
});

it('has a draft when the app is killed behind the camera', async () => {
  const {device, pressControl, unmount} = await renderReportForm(
    createLocatedDevice(),
  );
  device.photos.pickResult = new Promise(() => {});
  await pressControl('Take a photo');
  unmount();

  await renderMyReports(device);

  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

it('leaves no draft when only GPS has filled the form', async () => {
  const {pressControl} = await renderReportForm(createLocatedDevice());

  await pressControl('Back');

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

it('leaves no draft after a cancelled photo', async () => {
  const {device, pressControl} = await renderReportForm();
  device.photos.pickResult = {status: 'cancelled'};
  await pressControl('Take a photo');

  await pressControl('Back');

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

describe('with full storage', () => {
  async function renderUnsavedForm() {
    const app = await renderReportForm(createLocatedDevice());
    app.device.userStorage.isFull = true;
    await app.fillForm('A deep pothole');
    return app;
  }

  it('keeps the input in the form when the submission fails', async () => {
    const {pressControl} = await renderUnsavedForm();

    await pressControl('Send report');

    expect(screen.getAllByText(/Free up space/)).not.toHaveLength(0);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      'A deep pothole',
    );
  });

  it('leaves only after a confirmation', async () => {
    const {pressControl} = await renderUnsavedForm();
    await pressControl('Back');

    await pressControl('Leave');

    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  });

  it.each([
    ['Back', 'Draft'],
    ['Send report', 'Sent'],
  ])(
    'once there is space, %s gives the status %s',
    async (buttonName, expectedStatus) => {
      const {device, pressControl} = await renderUnsavedForm();
      device.userStorage.isFull = false;

      await pressControl(buttonName);

      expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    },
  );
});
