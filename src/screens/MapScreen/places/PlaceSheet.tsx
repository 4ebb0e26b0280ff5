export function PlaceSheet(_props: {placeId: string}) {
  return null;
}
