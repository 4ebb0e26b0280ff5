import {act, screen} from '@testing-library/react-native';

import {createLocatedDevice, renderReportForm} from '@test/renderReports';

const GPS_POINT = {lat: 52.11, lon: 21.01};
const TAPPED_POINT = {lat: 52.09, lon: 20.99};

function tapMap(map, point = TAPPED_POINT) {
  return act(async () => map.getProps().onPress(point));
}

it('fills itself from GPS and then turns GPS off', async () => {
  const {device, map} = await renderReportForm(createLocatedDevice());

  expect(map.getProps().marker.point).toEqual(GPS_POINT);
  expect(device.geolocation.isWatching).toBe(false);
});

it('places no pin from a fix that is accurate only to kilometres', async () => {
  await renderReportForm(createLocatedDevice(3000));

  expect(screen.getByText('Tap the map to place a pin.')).toBeOnTheScreen();
});

it('keeps a tapped pin when a fix arrives later', async () => {
  const {device, map} = await renderReportForm(createLocatedDevice(3000));
  await tapMap(map);

  await act(async () => device.geolocation.emitFix(GPS_POINT));

  expect(map.getProps().marker.point).toEqual(TAPPED_POINT);
});

it('moves the pin to where it is dragged', async () => {
  const {map} = await renderReportForm(createLocatedDevice());

  await act(async () => map.getProps().marker.onDragEnd(TAPPED_POINT));

  expect(map.getProps().marker.point).toEqual(TAPPED_POINT);
});

it('asks for the permission and moves the pin on Use my location', async () => {
  const {device, map, pressControl} = await renderReportForm();
  await tapMap(map);
  device.geolocation.emitFix(GPS_POINT);

  await pressControl('Use my location');

  expect(map.getProps().marker.point).toEqual(GPS_POINT);
});

it('keeps the pin that was placed on the full screen', async () => {
  const {map, pressControl} = await renderReportForm();
  await pressControl('Enlarge the map');
  await tapMap(map);

  await pressControl('Done');

  expect(screen.queryByText('Choose the location')).not.toBeOnTheScreen();
  expect(map.getProps().marker.point).toEqual(TAPPED_POINT);
});

it('notes a pin outside the municipality', async () => {
  const {map} = await renderReportForm();

  await tapMap(map, {lat: 52.2, lon: 21});

  expect(
    screen.getByText('This location is outside the municipality.'),
  ).toBeOnTheScreen();
});
