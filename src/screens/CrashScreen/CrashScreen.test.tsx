import {screen} from '@testing-library/react-native';

import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {renderApp} from '@test/renderApp';

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('restarts the app after an unexpected error', async () => {
  const device = createFakeDevice();
  const failingRead = jest
    .spyOn(device.isOnline, 'get')
    .mockImplementation(() => {
      throw new Error('Unexpected failure');
    });
  const {user} = await renderApp(device);
  failingRead.mockRestore();

  await user.press(screen.getByRole('button', {name: 'Restart'}));

  expect(screen.getByLabelText('Map: Borowin')).toBeOnTheScreen();
});

it('asks for an update when the data comes from a later release', async () => {
  const device = createFakeDevice();
  device.userStorage.set('formatVersion', '99');

  await renderApp(device);

  expect(screen.getByText('Update the app')).toBeOnTheScreen();
});
