import {screen} from '@testing-library/react-native';

import {renderApp} from '@test/renderApp';

async function openSettings() {
  const app = await renderApp();
  await app.user.press(screen.getByRole('button', {name: 'Settings'}));
  return app;
}

it('applies the language at once', async () => {
  const {user} = await openSettings();

  await user.press(screen.getByRole('tab', {name: 'Polski'}));

  expect(screen.getByRole('heading', {name: 'Ustawienia'})).toBeOnTheScreen();
});

it('keeps the language after a restart', async () => {
  const {device, unmount, user} = await openSettings();
  await user.press(screen.getByRole('tab', {name: 'Polski'}));

  unmount();
  await renderApp(device);

  expect(screen.getByRole('button', {name: 'Pomiar'})).toBeOnTheScreen();
});

it('opens Coordinates in the chosen format', async () => {
  const {user} = await openSettings();
  await user.press(screen.getByRole('tab', {name: 'CS92 (metres)'}));

  await user.press(screen.getByRole('button', {name: 'Back'}));
  await user.press(screen.getByRole('button', {name: 'Coordinates'}));

  expect(screen.getByLabelText('X (northing)')).toBeOnTheScreen();
});

it('keeps a setting and says why when the storage is full', async () => {
  const {device, user} = await openSettings();
  device.userStorage.isFull = true;

  await user.press(screen.getByRole('tab', {name: 'Polski'}));

  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'English'})).toBeSelected();
});
