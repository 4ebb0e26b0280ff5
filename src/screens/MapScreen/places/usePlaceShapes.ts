import type {GeoJsonProperties} from 'geojson';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {mapSheetAtom} from '@/atoms/mapAtoms';
import {useMapActions} from '@/hooks/useMapActions';
import {useObservable} from '@/hooks/useObservable';
import {usePlace} from '@/hooks/usePlace';
import {useServices} from '@/hooks/useServices';
import {
  buildPlaceGeometryShape,
  buildPlaceMarkerShape,
  buildSelectedPlaceShape,
} from '@/map/placeShapes';
import type {ShapeSource} from '@/platform/MapView';

export function usePlaceShapes(): ShapeSource[] {
  const {records, getPlace} = useServices().places;
  const places = useObservable(records);
  const sheet = useAtomValue(mapSheetAtom);
  const selectedPlace = usePlace(
    sheet?.type === 'place' ? sheet.placeId : undefined,
  );
  const {openSheet} = useMapActions();
  const isToolOpen = sheet?.type === 'measure' || sheet?.type === 'record';

  const placeShapes = useMemo(() => {
    function handleMarkerPress(properties: GeoJsonProperties) {
      const place = getPlace(String(properties?.placeId));
      if (place) {
        const {id, lat, lon} = place;
        openSheet({type: 'place', placeId: id}, {center: {lat, lon}});
      }
    }

    return [
      buildPlaceGeometryShape(places.flatMap(place => place.geometry ?? [])),
      {
        ...buildPlaceMarkerShape(places),
        // Without a handler the press reaches the map, which passes it to the tool.
        onFeaturePress: isToolOpen ? undefined : handleMarkerPress,
      },
    ];
  }, [places, isToolOpen, getPlace, openSheet]);

  return useMemo(
    () =>
      selectedPlace
        ? [...placeShapes, buildSelectedPlaceShape(selectedPlace)]
        : placeShapes,
    [placeShapes, selectedPlace],
  );
}
