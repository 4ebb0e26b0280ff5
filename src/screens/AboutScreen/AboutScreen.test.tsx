import {screen} from '@testing-library/react-native';

import {renderApp} from '@test/renderApp';

async function openAbout() {
  const app = await renderApp();
  await app.user.press(screen.getByRole('button', {name: 'Settings'}));
  await app.user.press(screen.getByRole('button', {name: 'About'}));
  return app;
}

it.each([
  ['the version', 'Borowin · version 1.0.0'],
  ['the credit of the base map', '© OpenMapTiles'],
  ['what leaves the phone', /The municipality receives the category/],
])('shows %s', async (_description, expectedText) => {
  await openAbout();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Write to the municipality', 'mailto:kontakt@borowin.example'],
  ['Privacy policy', 'https://borowin.example/prywatnosc'],
])('links "%s" to %s', async (name, expectedUrl) => {
  const {device, user} = await openAbout();

  await user.press(screen.getByRole('button', {name}));

  expect(device.system.openedUrls).toEqual([expectedUrl]);
});
