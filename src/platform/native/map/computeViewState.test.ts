import {pointToTileFraction} from '@mapbox/tilebelt';

import {MAP_MAX_ZOOM, MAP_MIN_ZOOM} from '../../MapView';
import {computeViewState} from './computeViewState';

const SIZE = {width: 400, height: 800};
/** Leaves x from 40 to 380 and y from 100 to 500. */
const PADDING = {top: 100, right: 20, bottom: 300, left: 40};

function getScreenPoint([lon, lat], {center, zoom, bearing}) {
  const [pointX, pointY] = pointToTileFraction(lon, lat, zoom);
  const [centerX, centerY] = pointToTileFraction(center[0], center[1], zoom);
  const distance = 512 * Math.hypot(pointX - centerX, pointY - centerY);
  const angle =
    Math.atan2(pointY - centerY, pointX - centerX) - (bearing * Math.PI) / 180;
  return {
    x: Math.round(SIZE.width / 2 + distance * Math.cos(angle)),
    y: Math.round(SIZE.height / 2 + distance * Math.sin(angle)),
  };
}

it.each([0, 45, 90, 200])(
  'shows a point in the middle of the padded area at bearing %d',
  bearing => {
    const target = {center: {lat: 52, lon: 21}, zoom: 15, bearing};

    const viewState = computeViewState({target, padding: PADDING}, SIZE);

    expect(getScreenPoint([21, 52], viewState)).toEqual({x: 210, y: 300});
  },
);

it('fits wide bounds between the left and right padding', () => {
  const target = {bounds: [21, 52, 21.2, 52.01]};

  const viewState = computeViewState({target, padding: PADDING}, SIZE);

  expect(getScreenPoint([21, 52], viewState).x).toBe(40);
  expect(getScreenPoint([21.2, 52], viewState).x).toBe(380);
});

it('fits tall bounds between the top and bottom padding', () => {
  const target = {bounds: [21, 52, 21.01, 52.2]};

  const viewState = computeViewState({target, padding: PADDING}, SIZE);

  expect(getScreenPoint([21, 52.2], viewState).y).toBe(100);
  expect(getScreenPoint([21, 52], viewState).y).toBe(500);
});

it('turns a rotated map north to fit bounds', () => {
  const camera = {target: {bounds: [21, 52, 21.1, 52.1]}, padding: PADDING};

  const viewState = computeViewState(camera, SIZE, {zoom: 12, bearing: 70});

  expect(viewState.bearing).toBe(0);
});

it.each([
  ['a single point', [21, 52, 21, 52], PADDING, MAP_MAX_ZOOM],
  ['a whole country', [14, 49, 24, 55], PADDING, MAP_MIN_ZOOM],
  [
    'a padding higher than the map',
    [21, 52, 21.1, 52.1],
    {...PADDING, bottom: 900},
    MAP_MIN_ZOOM,
  ],
])(
  "keeps the zoom for %s within the map's range",
  (_title, bounds, padding, expectedZoom) => {
    expect(computeViewState({target: {bounds}, padding}, SIZE).zoom).toBe(
      expectedZoom,
    );
  },
);
