export function ShareLocationSheet() {
  return null;
}
