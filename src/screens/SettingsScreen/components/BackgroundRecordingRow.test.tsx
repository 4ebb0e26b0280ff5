import {screen} from '@testing-library/react-native';

import {renderApp} from '@test/renderApp';
import {pressButton} from '@test/routes/renderRoutes';

function getToggle() {
  return screen.getByRole('switch', {name: 'Background recording'});
}

async function pressToggleInSettings() {
  const app = await renderApp();
  await pressButton('Settings');
  await app.user.press(getToggle());
  return app;
}

it('turns on, with the permission, after the battery warning', async () => {
  const {device} = await pressToggleInSettings();

  await pressButton('Turn on');

  expect(getToggle()).toBeChecked();
  expect(device.backgroundTask.isPermitted).toBe(true);
});

it('stays off when the warning is cancelled', async () => {
  await pressToggleInSettings();

  await pressButton('Cancel');

  expect(getToggle()).not.toBeChecked();
});

it('shows the warning again at the next activation', async () => {
  const {user} = await pressToggleInSettings();
  await pressButton('Turn on');
  await user.press(getToggle());

  await user.press(getToggle());

  expect(screen.getByText(/can drain the battery heavily/)).toBeOnTheScreen();
});
