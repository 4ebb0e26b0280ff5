export function LayerStatusPill() {
  return null;
}
