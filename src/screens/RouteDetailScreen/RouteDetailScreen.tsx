export function RouteDetailScreen() {
  return null;
}
