export function LocateButton() {
  return null;
}
