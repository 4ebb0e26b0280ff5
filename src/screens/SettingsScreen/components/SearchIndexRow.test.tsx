import {screen} from '@testing-library/react-native';

import {buildAddress} from '@test/builders/searchItems';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {advanceTime, renderApp} from '@test/renderApp';
import {publishSearchItems} from '@test/search/publishSearchItems';

const ITEMS = [buildAddress('Polna 1'), buildAddress('Polna 2')];

async function openSettings({
  isMetered = false,
  isFull = false,
  ...publicationOptions
}) {
  jest.setSystemTime(new Date('2026-05-04T12:00:00'));
  const device = createFakeDevice();
  device.isConnectionMetered.set(isMetered);
  device.searchIndexStorage.isFull = isFull;
  publishSearchItems(device.http, ITEMS, publicationOptions);
  const {user} = await renderApp(device);
  await advanceTime(100);
  await user.press(screen.getByRole('button', {name: 'Settings'}));
  return user;
}

it.each([
  [/Downloaded 4 May · 1\skB/, {}],
  [/Downloading… 50%/, {pageFaults: {2: 'hang'}}],
  [/The download failed/, {pageFaults: {2: {status: 500}}}],
  [/Not enough space/, {isFull: true}],
  [/Waiting for Wi-Fi \(38\.0\sMB\)/, {isMetered: true, totalBytes: 38e6}],
])('shows %s', async (expectedText, options) => {
  await openSettings(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('downloads a large index over mobile data after a tap', async () => {
  const user = await openSettings({isMetered: true, totalBytes: 38e6});

  await user.press(screen.getByRole('button', {name: 'Download search data'}));

  expect(await screen.findByText(/Up to date/)).toBeOnTheScreen();
});
