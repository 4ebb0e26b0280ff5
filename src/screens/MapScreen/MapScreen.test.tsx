import {act, screen} from '@testing-library/react-native';

import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {renderApp} from '@test/renderApp';

const MUNICIPALITY_BOUNDS = [20.96, 52.06, 21.04, 52.14];

it.each([
  ['pl-PL', 'Warstwy'],
  ['en-US', 'Layers'],
  ['uk-UA', 'Layers'],
])(
  'first speaks the language for the device locale %s',
  async (deviceLocale, expectedLabel) => {
    await renderApp({...createFakeDevice(), deviceLocale});

    expect(screen.getByRole('button', {name: expectedLabel})).toBeOnTheScreen();
  },
);

it('shows a banner when the network is lost', async () => {
  const {device} = await renderApp();

  await act(async () => device.isOnline.set(false));

  expect(
    screen.getByText('No internet. The map still works.'),
  ).toBeOnTheScreen();
});

it('turns a rotated map north with the compass', async () => {
  const {map, user} = await renderApp();
  act(() => map.panCamera({center: {lat: 52.1, lon: 21}, bearing: 40}));

  await user.press(screen.getByRole('button', {name: 'Reset to north'}));

  expect(map.getProps().camera.target.bearing).toBe(0);
});

it('leads back to a municipality that has left the view', async () => {
  const {map, user} = await renderApp();
  act(() => map.panCamera({center: {lat: 50, lon: 19}}));

  await user.press(
    screen.getByRole('button', {name: 'Back to the municipality'}),
  );

  expect(map.getProps().camera.target).toEqual({bounds: MUNICIPALITY_BOUNDS});
});
