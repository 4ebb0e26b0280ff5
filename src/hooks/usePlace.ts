import {useObservableSelector} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import type {Place} from '@okolica/core/places/place';

export function usePlace(placeId: string | undefined): Place | undefined {
  const {places} = useServices();
  return useObservableSelector(places.records, () =>
    placeId === undefined ? undefined : places.getPlace(placeId),
  );
}
