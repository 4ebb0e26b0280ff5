import {
  ViewAnnotation,
  type ViewAnnotationRef,
} from '@maplibre/maplibre-react-native';
import {toLatLon, toPosition} from '@okolica/core/geo/geometry';
import {useRef} from 'react';
import {View} from 'react-native';

import type {MapMarker} from '../../MapView';

export function NativeMarker({point, view, onDragEnd}: MapMarker) {
  const annotationRef = useRef<ViewAnnotationRef>(null);

  return (
    <ViewAnnotation
      ref={annotationRef}
      lngLat={toPosition(point)}
      anchor="bottom"
      draggable={onDragEnd !== undefined}
      onDragEnd={event => onDragEnd?.(toLatLon(event.nativeEvent.lngLat))}>
      {/* Android shows a bitmap of the view, which is complete only after layout. */}
      <View
        collapsable={false}
        onLayout={() => annotationRef.current?.refresh()}>
        {view}
      </View>
    </ViewAnnotation>
  );
}
