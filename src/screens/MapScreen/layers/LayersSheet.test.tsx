import {fireEvent, screen} from '@testing-library/react-native';

import {OVERLAY_SLOT_COUNT} from '@/map/anchors';
import {buildWmsLayer} from '@test/builders/wmsLayers';
import {createDeviceWithCatalogue} from '@test/layers/fakeWmsServices';
import {renderLayersSheet} from '@test/layers/renderLayersSheet';
import {CATALOGUE, NOISE, PLOTS, ZONING} from '@test/layers/sampleLayers';

function renderWithEnabledLayers(...enabledLayers) {
  return renderLayersSheet(createDeviceWithCatalogue(CATALOGUE, enabledLayers));
}

function getToggle(title) {
  return screen.getByRole('switch', {name: title});
}

function getRowIds() {
  return screen
    .getAllByTestId(/^layer-row-/)
    .map(row => row.props.testID.replace('layer-row-', ''));
}

function fireZoningSliderEvent(eventName, percent) {
  fireEvent(
    screen.getByTestId('opacity-track-zoning', {includeHiddenElements: true}),
    eventName,
    percent,
  );
}

it('acceptance 3: an enabled layer appears', async () => {
  const {map, user} = await renderWithEnabledLayers();

  await user.press(getToggle('Zoning'));

  expect(map.getProps().overlays).toMatchObject([
    {tileUrlTemplate: expect.stringContaining('LAYERS=zoning'), opacity: 1},
  ]);
});

it('acceptance 3: 50 % opacity dims the overlay', async () => {
  const {map} = await renderWithEnabledLayers(ZONING);
  const [overlay] = map.getProps().overlays;

  fireZoningSliderEvent('slidingComplete', 50);

  expect(map.getProps().overlays).toEqual([{...overlay, opacity: 0.5}]);
});

describe('tabs', () => {
  it.each([
    ['Catalogue · 4', []],
    ['On the map · 2', [NOISE, ZONING]],
  ])('opens on "%s"', async (expectedTab, enabledLayers) => {
    await renderWithEnabledLayers(...enabledLayers);

    expect(screen.getByRole('tab', {selected: true})).toHaveTextContent(
      expectedTab,
    );
  });

  it('keeps the order of the catalogue when a layer is enabled', async () => {
    const {user} = await renderWithEnabledLayers();

    await user.press(getToggle('Noise'));

    expect(getRowIds()).toEqual(['zoning', 'plots', 'noise', 'aerial']);
  });
});

describe('on the map', () => {
  it('keeps the row of a layer that is disabled', async () => {
    const {getDrawnLayers, user} = await renderWithEnabledLayers(
      NOISE,
      ZONING,
      PLOTS,
    );

    await user.press(getToggle('Zoning'));

    expect(getDrawnLayers()).toEqual(['noise', 'plots']);
    expect(getRowIds()).toEqual(['noise', 'zoning', 'plots']);
  });

  it('returns a layer to its position when it is enabled again', async () => {
    const {getDrawnLayers, user} = await renderWithEnabledLayers(
      NOISE,
      ZONING,
      PLOTS,
    );
    await user.press(getToggle('Zoning'));

    await user.press(getToggle('Zoning'));

    expect(getDrawnLayers()).toEqual(['noise', 'zoning', 'plots']);
  });

  it('drops the row of a disabled layer when the sheet is opened again', async () => {
    const {user} = await renderWithEnabledLayers(NOISE, ZONING);
    await user.press(getToggle('Zoning'));

    await user.press(screen.getByRole('button', {name: 'Close'}));
    await user.press(screen.getByRole('button', {name: 'Layers'}));

    expect(getRowIds()).toEqual(['noise']);
  });

  it.each([
    ['moveUp', ['zoning', 'noise', 'plots']],
    ['moveDown', ['noise', 'plots', 'zoning']],
  ])(
    'reorders with the accessibility action %s',
    async (actionName, expectedLayers) => {
      const {getDrawnLayers} = await renderWithEnabledLayers(
        NOISE,
        ZONING,
        PLOTS,
      );

      fireEvent(
        screen.getByRole('button', {name: 'Reorder: Zoning'}),
        'accessibilityAction',
        {
          nativeEvent: {actionName},
        },
      );

      expect(getDrawnLayers()).toEqual(expectedLayers);
    },
  );
});

describe('opacity', () => {
  it('follows a drag without writing to storage', async () => {
    const {device, map} = await renderWithEnabledLayers(ZONING);
    const storedChoices = device.userStorage.getString('layerChoices');

    fireZoningSliderEvent('slidingStart', 100);
    fireZoningSliderEvent('valueChange', 35);

    expect(map.getProps().overlays[0].opacity).toBe(0.35);
    expect(device.userStorage.getString('layerChoices')).toBe(storedChoices);
  });

  it.each([
    ['decrement', 0.95],
    ['increment', 1],
  ])(
    'goes from 1 with the accessibility action %s to %d',
    async (actionName, expectedOpacity) => {
      const {map} = await renderWithEnabledLayers(ZONING);

      fireEvent(
        screen.getByRole('slider', {name: 'Opacity: Zoning'}),
        'accessibilityAction',
        {nativeEvent: {actionName}},
      );

      expect(map.getProps().overlays[0].opacity).toBe(expectedOpacity);
    },
  );

  it('saves a change that is made without a drag', async () => {
    const {device, unmount} = await renderWithEnabledLayers(ZONING);

    fireZoningSliderEvent('valueChange', 95);
    unmount();

    const {map} = await renderLayersSheet(device);
    expect(map.getProps().overlays[0].opacity).toBe(0.95);
  });

  it('returns to the saved value, with a message, when the write fails', async () => {
    const {device, map} = await renderWithEnabledLayers(ZONING);
    device.userStorage.isFull = true;

    fireZoningSliderEvent('slidingStart', 100);
    fireZoningSliderEvent('valueChange', 35);
    fireZoningSliderEvent('slidingComplete', 35);

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(map.getProps().overlays[0].opacity).toBe(1);
  });
});

it('refuses a layer above the limit, and says why', async () => {
  const enabledLayers = Array.from({length: OVERLAY_SLOT_COUNT}, (_, index) =>
    buildWmsLayer({id: `layer-${index}`}),
  );
  const {user} = await renderLayersSheet(
    createDeviceWithCatalogue([NOISE, ...enabledLayers], enabledLayers),
  );
  await user.press(screen.getByRole('tab', {name: /Catalogue/}));

  await user.press(getToggle('Noise'));

  expect(screen.getByText(/^The map holds up to 20 layers/)).toBeOnTheScreen();
  expect(getToggle('Noise')).not.toBeChecked();
});

it('credits only the layers that the map draws', async () => {
  await renderWithEnabledLayers(PLOTS, ZONING);

  expect(screen.getByText('© OpenMapTiles · Town Hall')).toBeOnTheScreen();
});
