/** Services write legends in about 12 px type, which stays readable down to this scale. */
const MIN_READABLE_SCALE = 0.8;

/** Shrinks a legend to `availableWidth` if it stays readable. A wider one keeps its size and scrolls. */
export function getLegendScale(
  imageWidth: number,
  availableWidth: number,
): number {
  const fittingScale = availableWidth / imageWidth;
  return fittingScale >= MIN_READABLE_SCALE ? Math.min(fittingScale, 1) : 1;
}
