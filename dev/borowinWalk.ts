import {getDistanceM} from '@okolica/core/geo/distance';
import {type LatLon, toLatLon} from '@okolica/core/geo/geometry';

const STEP_M = 8;

/** Turns and bends of streets in Borowin's base map. */
const VERTICES = [
  [21.00099, 52.09969],
  [20.99926, 52.09946],
  [20.99897, 52.10031],
  [20.99767, 52.10017],
  [20.99673, 52.10009],
  [20.99617, 52.10009],
  [20.99527, 52.10021],
  [20.99403, 52.10058],
  [20.99615, 52.10125],
  [20.99417, 52.10279],
  [20.99635, 52.10346],
  [20.99565, 52.10405],
  [20.99491, 52.10483],
  [20.99575, 52.10504],
  [20.99695, 52.10527],
  [20.99909, 52.10551],
  [20.99989, 52.10556],
  [20.99999, 52.10545],
  [21.00014, 52.10542],
  [21.00034, 52.10548],
  [21.00039, 52.10558],
  [21.0019, 52.10559],
  [21.00298, 52.10555],
  [21.00407, 52.10546],
  [21.00397, 52.1047],
  [21.00392, 52.10318],
  [21.00381, 52.1022],
  [21.00436, 52.1021],
  [21.00437, 52.10207],
  [21.00404, 52.10091],
  [21.0035, 52.10099],
  [21.00367, 52.10063],
  [21.0038, 52.10002],
  [21.0035, 52.0993],
  [21.00406, 52.09926],
  [21.00398, 52.09846],
  [21.00489, 52.09843],
].map(toLatLon);

/** Evenly spaced points after `from`, up to and including `to`. */
function interpolatePoints(from: LatLon, to: LatLon): LatLon[] {
  const stepCount = Math.max(1, Math.floor(getDistanceM(from, to) / STEP_M));
  return Array.from({length: stepCount}, (_, index) => {
    const fraction = (index + 1) / stepCount;
    return {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: from.lon + (to.lon - from.lon) * fraction,
    };
  });
}

/** A walk along Borowin's streets, with a point about every 8 m. */
export const BOROWIN_WALK = VERTICES.flatMap((vertex, index) =>
  interpolatePoints(VERTICES[index - 1] ?? vertex, vertex),
);
