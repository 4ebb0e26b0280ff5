export function useCanIdentify(): boolean {
  return false;
}
