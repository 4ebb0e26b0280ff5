export function LegendSheet(_props: {layerId: string}) {
  return null;
}
