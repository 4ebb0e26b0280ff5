import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {advanceTime} from '@test/renderApp';
import {
  createLocatedDevice,
  enterDescription,
  renderReportForm,
} from '@test/reports/renderReports';

async function submitOffline() {
  const {device, fillForm, pressControl} = await renderReportForm(
    createLocatedDevice(),
  );
  act(() => device.isOnline.set(false));
  await fillForm();
  await pressControl('Send report');
  return device;
}

it('acceptance 8: a report submitted offline is Queued', async () => {
  await submitOffline();

  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

it('acceptance 8: a queued report is Sent after reconnecting', async () => {
  const device = await submitOffline();

  act(() => device.isOnline.set(true));
  await advanceTime(0);

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(screen.getByText(/No\. r-1/)).toBeOnTheScreen();
});

it('acceptance 9: a 5-character description blocks the submission', async () => {
  const {server, fillForm, pressControl} = await renderReportForm(
    createLocatedDevice(),
  );
  await fillForm('Lampa');

  await pressControl('Send report');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The description needs at least 10 characters.',
  );
  expect(server.uploadedKeys).toEqual([]);
});

it('acceptance 11: with location denied the form asks for a pin', async () => {
  const device = createFakeDevice();
  device.geolocation.permission = 'blocked';
  const {server, fillForm, pressControl} = await renderReportForm(device);
  await fillForm();

  await pressControl('Send report');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Mark the location with a pin on the map.',
  );
  expect(server.uploadedKeys).toEqual([]);
});

it('asks for a category', async () => {
  const {pressControl} = await renderReportForm(createLocatedDevice());
  await enterDescription('A deep pothole');

  await pressControl('Send report');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a category.');
});

it('says at once that pasted text is too long', async () => {
  await renderReportForm();

  await enterDescription('a'.repeat(1200));

  expect(screen.getByText('1200/1000')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/at most 1000/);
});

it('queues one report on a double tap', async () => {
  const {server, fillForm} = await renderReportForm(createLocatedDevice());
  await fillForm();
  const button = screen.getByRole('button', {name: 'Send report'});

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(1000);

  expect(server.uploadedKeys).toHaveLength(1);
});

it('links the privacy policy', async () => {
  const {device, pressControl} = await renderReportForm();

  await pressControl('Privacy policy', 'link');

  expect(device.system.openedUrls).toEqual([
    device.municipality.privacyPolicyUrl,
  ]);
});

describe('photo', () => {
  it('is sent with the report', async () => {
    const {server, fillForm, pressControl} = await renderReportForm(
      createLocatedDevice(),
    );
    await fillForm();

    await pressControl('Choose a photo');
    await pressControl('Send report');

    expect([...server.reports.values()]).toMatchObject([
      {photo: 'photo-1.jpg'},
    ]);
  });

  it('is deleted from the phone when removed', async () => {
    const {device, pressControl} = await renderReportForm();
    await pressControl('Take a photo');

    await pressControl('Remove the photo');

    expect(await device.photos.listFileNames()).toEqual([]);
  });

  it('offers the settings when the camera is denied', async () => {
    const {device, pressControl} = await renderReportForm(
      createLocatedDevice(),
    );
    device.photos.pickResult = {status: 'cameraDenied'};
    await pressControl('Take a photo');

    await pressControl('Open settings');

    expect(device.system.openedUrls).toEqual(['app-settings:']);
  });

  it('says when the image cannot be stored', async () => {
    const {device, pressControl} = await renderReportForm();
    device.photos.getSizeBytes = () => {
      throw new Error('Cannot decode the image.');
    };

    await pressControl('Choose a photo');

    expect(screen.getByText(/could not be added/)).toBeOnTheScreen();
  });
});
