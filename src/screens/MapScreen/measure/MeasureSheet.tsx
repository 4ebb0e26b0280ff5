export function MeasureSheet() {
  return null;
}
