export function WmsSection(_props: {wmsUrl: string}) {
  return null;
}
