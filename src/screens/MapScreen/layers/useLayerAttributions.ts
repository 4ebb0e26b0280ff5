export function useLayerAttributions(): string[] {
  return [];
}
