import {
  GeoJSONSource,
  Layer,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import {memo} from 'react';
import type {NativeSyntheticEvent} from 'react-native';

import type {ShapeSource} from '../../MapView';

/** Memoised, because `GeoJSONSource` serialises its data on each render. */
export const NativeShapeSource = memo(function NativeShapeSource({
  id,
  data,
  layers,
  beforeId,
  onFeaturePress,
}: ShapeSource) {
  function handlePress(event: NativeSyntheticEvent<PressEventWithFeatures>) {
    event.stopPropagation();
    onFeaturePress?.(event.nativeEvent.features[0]?.properties ?? null);
  }

  return (
    <GeoJSONSource id={id} data={data} onPress={onFeaturePress && handlePress}>
      {layers.map(layer => (
        <Layer
          key={layer.id}
          {...layer}
          id={`${id}-${layer.id}`}
          beforeId={beforeId}
        />
      ))}
    </GeoJSONSource>
  );
});
