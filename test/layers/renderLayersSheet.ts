import {screen} from '@testing-library/react-native';

import type {FakeDevice} from '../fakes/createFakeDevice';
import {renderApp} from '../renderApp';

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
