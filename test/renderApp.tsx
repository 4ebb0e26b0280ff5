import {act, render, userEvent} from '@testing-library/react-native';

import {App} from '@/App';

import {FakeSafeAreaProvider} from './fakes/FakeSafeAreaProvider';
import {type FakeDevice, createFakeDevice} from './fakes/createFakeDevice';
import {createFakeMap} from './fakes/createFakeMap';

/** Advances the fake timers and applies the state updates that follow. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app, in English. To restart it, call `unmount` and pass the same `device` again. */
export async function renderApp(device: FakeDevice = createFakeDevice()) {
  const map = createFakeMap();
  const {unmount} = render(
    <App
      platform={{
        ...device,
        MapView: map.FakeMapView,
        SafeAreaProvider: FakeSafeAreaProvider,
      }}
    />,
  );
  await advanceTime(0);

  return {device, map, unmount, user: userEvent.setup()};
}
