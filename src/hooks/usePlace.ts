import type {Place} from '@okolica/core/places/place';

import {useObservableSelector} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';

export function usePlace(placeId: string | undefined): Place | undefined {
  const {places} = useServices();
  return useObservableSelector(places.records, () =>
    placeId === undefined ? undefined : places.getPlace(placeId),
  );
}
