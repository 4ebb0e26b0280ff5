import {screen} from '@testing-library/react-native';

import {renderApp} from '@test/renderApp';

const WGS84 = 'WGS84 (degrees)';
const CS92 = 'CS92 (metres)';

function getFields() {
  return screen.getAllByLabelText(/^(Latitude|Longitude|[XY] \(\w+\))$/);
}

function getFieldValues() {
  return getFields().map(field => field.props.value);
}

async function enterCoordinates(formatName, north = '', east = '') {
  const app = await renderApp();
  await app.user.press(screen.getByRole('button', {name: 'Coordinates'}));
  await app.user.press(screen.getByRole('tab', {name: formatName}));
  await app.user.type(getFields()[0], north, {skipBlur: true});
  await app.user.type(getFields()[1], east, {skipBlur: true});
  return app;
}

it('acceptance 4: shows an inline error and no pin for a latitude of 91', async () => {
  const {map, user} = await enterCoordinates(WGS84, '91', '21');

  await user.press(screen.getByRole('button', {name: 'Show'}));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Latitude must be between −90 and 90.',
  );
  expect(map.getProps().marker).toBeUndefined();
});

it.each([
  [WGS84, '52,1', '21'],
  [WGS84, '52.1, 21.0', ''],
  [CS92, '472 314,64', '636 947,02'],
])('centres a pin on %s "%s" "%s"', async (formatName, north, east) => {
  const {map, user} = await enterCoordinates(formatName, north, east);

  await user.press(screen.getByRole('button', {name: 'Show'}));

  const point = {lat: expect.closeTo(52.1, 6), lon: expect.closeTo(21, 6)};
  expect(map.getProps()).toMatchObject({
    marker: {point},
    camera: {target: {center: point}},
  });
});

it('shows a pin outside the municipality with a note', async () => {
  const {map, user} = await enterCoordinates(WGS84, '-33.9', '-70.6');

  await user.press(screen.getByRole('button', {name: 'Show'}));

  expect(map.getProps().marker.point).toEqual({lat: -33.9, lon: -70.6});
  expect(
    screen.getByText('This point lies outside the municipality.'),
  ).toBeOnTheScreen();
});

it('shows no error for a half-typed value', async () => {
  await enterCoordinates(CS92, '472');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('names CS2000 as soon as a seventh digit is typed', async () => {
  await enterCoordinates(CS92, '5774028');

  expect(screen.getByRole('alert')).toHaveTextContent(/CS2000/);
});

it('swaps a pair that lies in the municipality only when swapped', async () => {
  const {user} = await enterCoordinates(CS92, '636947', '472314');

  await user.press(screen.getByRole('button', {name: 'Swap'}));

  expect(getFieldValues()).toEqual(['472314', '636947']);
});

describe('switching the format', () => {
  it('converts what is typed', async () => {
    const {user} = await enterCoordinates(WGS84, '52,1', '21');

    await user.press(screen.getByRole('tab', {name: CS92}));

    expect(getFieldValues()).toEqual(['472314.64', '636947.02']);
  });

  it('says so when the values cannot be converted', async () => {
    const {user} = await enterCoordinates(WGS84, '40.7', '-74');

    await user.press(screen.getByRole('tab', {name: CS92}));

    expect(
      screen.getByText(/Only valid coordinates in Poland/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['52,1', '21'],
    ['52,1', ''],
  ])('and back restores "%s" "%s"', async (north, east) => {
    const {user} = await enterCoordinates(WGS84, north, east);

    await user.press(screen.getByRole('tab', {name: CS92}));
    await user.press(screen.getByRole('tab', {name: WGS84}));

    expect(getFieldValues()).toEqual([north, east]);
  });

  it('and back converts values that were edited in between', async () => {
    const {user} = await enterCoordinates(CS92, '500000', '500000');
    await user.press(screen.getByRole('tab', {name: WGS84}));
    await user.paste(screen.getByLabelText('Latitude'), '52.1');
    await user.paste(screen.getByLabelText('Longitude'), '21');

    await user.press(screen.getByRole('tab', {name: CS92}));

    expect(getFieldValues()).toEqual(['472314.64', '636947.02']);
  });
});

describe('pasting', () => {
  it.each(['Latitude', 'Longitude'])(
    'a pair into %s fills both fields',
    async label => {
      const {user} = await enterCoordinates(WGS84);

      await user.paste(screen.getByLabelText(label), '52.1, 21.02');

      expect(getFieldValues()).toEqual(['52.1', '21.02']);
    },
  );

  it('a pair from another map app rounds it to 7 decimals', async () => {
    const {user} = await enterCoordinates(WGS84);

    await user.paste(
      screen.getByLabelText('Latitude'),
      '52.09059812345678, 20.99361116345678',
    );

    expect(getFieldValues()).toEqual(['52.0905981', '20.9936112']);
  });

  it('a pair in the other format switches to that format', async () => {
    const {device, user} = await enterCoordinates(WGS84);
    device.system.clipboardText = 'X=472314.64 Y=636947.02';

    await user.press(
      screen.getByRole('button', {name: 'Paste from clipboard'}),
    );

    expect(screen.getByLabelText('X (northing)')).toHaveDisplayValue(
      '472314.64',
    );
  });

  it('other text gives a message and keeps the fields', async () => {
    const {device, user} = await enterCoordinates(WGS84, '52', '21');
    device.system.clipboardText = 'Hello';

    await user.press(
      screen.getByRole('button', {name: 'Paste from clipboard'}),
    );

    expect(screen.getByText(/no pair of coordinates/)).toBeOnTheScreen();
    expect(getFieldValues()).toEqual(['52', '21']);
  });
});
