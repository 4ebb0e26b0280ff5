export function LayersSheet() {
  return null;
}
