import {fireEvent, screen} from '@testing-library/react-native';
import assert from 'node:assert';

import {FakeReportServer} from '../fakes/FakeReportServer';
import {type FakeDevice, createFakeDevice} from '../fakes/createFakeDevice';
import {advanceTime, renderApp} from '../renderApp';

/** Launches the app against a `FakeReportServer` and opens My Reports. */
export async function renderMyReports(device: FakeDevice = createFakeDevice()) {
  const server = new FakeReportServer(device.http);
  const app = await renderApp(device);

  /** A sheet comes last in the tree and covers a control of the same name. */
  async function pressControl(name: string | RegExp, role = 'button') {
    const [topmostControl] = screen.getAllByRole(role, {name}).reverse();
    assert(topmostControl);
    await app.user.press(topmostControl);
    await advanceTime(0);
  }

  await pressControl('Mine');
  await pressControl('Reports', 'tab');
  return {...app, server, pressControl};
}

/** Opens an empty Report form from My Reports. */
export async function renderReportForm(device?: FakeDevice) {
  const app = await renderMyReports(device);
  await app.pressControl('New report');

  async function fillForm(description = 'A deep pothole in the right lane') {
    await app.pressControl('Roads', 'radio');
    await enterDescription(description);
  }

  return {...app, fillForm};
}

export async function enterDescription(description: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Description'), description);
  await advanceTime(0);
}

export function createLocatedDevice(accuracyM = 5): FakeDevice {
  const device = createFakeDevice();
  device.geolocation.permission = 'precise';
  device.geolocation.emitFix({lat: 52.11, lon: 21.01, accuracyM});
  return device;
}
