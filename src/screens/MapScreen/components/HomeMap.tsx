import type {LatLon} from '@okolica/core/geo/geometry';
import {useAtomValue, useSetAtom} from 'jotai';
import {match} from 'ts-pattern';

import {type MapSheetState, mapSheetAtom, viewportAtom} from '@/atoms/mapAtoms';
import {BaseMap} from '@/components/BaseMap';
import {Pin} from '@/components/Pin';
import {useMapActions} from '@/hooks/useMapActions';

import {useHomeCamera} from '../hooks/useHomeCamera';
import {useMapPressHandlers} from '../hooks/useMapPressHandlers';
import {useLayerOverlays} from '../layers/useLayerOverlays';
import {useLocationShapes} from '../location/useLocationShapes';
import {useMeasurementShapes} from '../measure/useMeasurementShapes';
import {usePlaceShapes} from '../places/usePlaceShapes';
import {useRecordingShapes} from '../record/useRecordingShapes';
import {useSearchResultShapes} from '../search/useSearchResultShapes';

function getPinPoint(sheet: MapSheetState | null): LatLon | null {
  return match(sheet)
    .with({type: 'point'}, {type: 'identify'}, ({point}) => point)
    .with(
      {type: 'searchResult', item: {polygon: null}},
      ({item: {lat, lon}}) => ({lat, lon}),
    )
    .otherwise(() => null);
}

export function HomeMap() {
  const pinPoint = getPinPoint(useAtomValue(mapSheetAtom));
  const setViewport = useSetAtom(viewportAtom);
  const camera = useHomeCamera();
  const {moveCamera} = useMapActions();
  const {handlePress, handleLongPress} = useMapPressHandlers();
  const {overlays, onTileError} = useLayerOverlays();
  const shapes = [
    ...usePlaceShapes(),
    ...useRecordingShapes(),
    ...useSearchResultShapes(),
    ...useMeasurementShapes(),
    ...useLocationShapes(),
  ];

  return (
    <BaseMap
      camera={camera}
      overlays={overlays}
      shapes={shapes}
      marker={pinPoint ? {point: pinPoint, view: <Pin />} : undefined}
      onPress={handlePress}
      onLongPress={handleLongPress}
      onGestureStart={() => moveCamera(null)}
      onViewportChange={setViewport}
      onTileError={onTileError}
    />
  );
}
