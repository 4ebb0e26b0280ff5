import {act, screen} from '@testing-library/react-native';

import {tapMap} from '@test/map/mapQueries';
import {
  createLocatedDevice,
  renderReportForm,
} from '@test/reports/renderReports';

const GPS_POINT = {lat: 52.11, lon: 21.01};
const TAPPED_POINT = {lat: 52.09, lon: 20.99};

it('fills itself from GPS', async () => {
  const {map} = await renderReportForm(createLocatedDevice());

  expect(map.getProps().marker.point).toEqual(GPS_POINT);
});

it('turns GPS off once it is filled', async () => {
  const {device} = await renderReportForm(createLocatedDevice());

  expect(device.geolocation.isWatching).toBe(false);
});

it('says that it is still locating while the fix is too coarse', async () => {
  await renderReportForm(createLocatedDevice(300));

  expect(screen.getByText(/your location…/)).toBeOnTheScreen();
});

it('places no pin from a fix that is accurate only to kilometres', async () => {
  await renderReportForm(createLocatedDevice(3000));

  expect(screen.getByText('Tap the map to place a pin.')).toBeOnTheScreen();
});

it('keeps a tapped pin when a fix arrives later', async () => {
  const {device, map} = await renderReportForm(createLocatedDevice(3000));
  await tapMap(map, TAPPED_POINT);

  await act(async () => device.geolocation.emitFix(GPS_POINT));

  expect(map.getProps().marker.point).toEqual(TAPPED_POINT);
});

it('moves the pin to where it is dragged', async () => {
  const {map} = await renderReportForm(createLocatedDevice());

  await act(async () => map.getProps().marker.onDragEnd(TAPPED_POINT));

  expect(map.getProps().marker.point).toEqual(TAPPED_POINT);
});

it('moves the pin to the fix on Use my location', async () => {
  const {device, map, pressControl} = await renderReportForm();
  await tapMap(map, TAPPED_POINT);
  device.geolocation.emitFix(GPS_POINT);

  await pressControl('Use my location');

  expect(map.getProps().marker.point).toEqual(GPS_POINT);
});

it('keeps the pin that was placed on the full screen', async () => {
  const {map, pressControl} = await renderReportForm();
  await pressControl('Enlarge the map');
  await tapMap(map, TAPPED_POINT);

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
