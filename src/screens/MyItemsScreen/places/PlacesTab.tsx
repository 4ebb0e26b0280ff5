export function PlacesTab() {
  return null;
}
