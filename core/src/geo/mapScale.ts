const EQUATOR_LENGTH_M = 40_075_016.686;
const WORLD_SIZE_PX = 512;

/** Ground distance of one logical pixel at a MapLibre `zoom`. */
export function getMetersPerPixel(zoom: number, lat: number): number {
  return (
    (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180)) /
    (WORLD_SIZE_PX * 2 ** zoom)
  );
}

/** The largest of 1, 2, 5, 10, 20, 50, … that does not exceed `maxLengthM`. */
export function getScaleBarLengthM(maxLengthM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const factor =
    [5, 2].find(candidate => candidate * magnitude <= maxLengthM) ?? 1;
  return factor * magnitude;
}
