import {screen} from '@testing-library/react-native';
import {
  ReanimatedLogLevel,
  configureReanimatedLogger,
} from 'react-native-reanimated';

import type {FakeDevice} from '../fakes/createFakeDevice';
import {renderApp} from '../renderApp';

// Jest's scroll view has no native tag, and Reanimated warns about that for each sortable list.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

export async function renderLayersSheet(device: FakeDevice) {
  const app = await renderApp(device);
  await app.user.press(screen.getByRole('button', {name: 'Layers'}));

  return {
    ...app,
    /** The `LAYERS` parameter of each overlay, topmost first. */
    getDrawnLayers: () =>
      [...(app.map.getProps().overlays ?? [])]
        .sort((first, second) =>
          second.beforeId.localeCompare(first.beforeId, 'en', {numeric: true}),
        )
        .map(overlay =>
          new URL(overlay.tileUrlTemplate).searchParams.get('LAYERS'),
        ),
  };
}
