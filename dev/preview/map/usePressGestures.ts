import type {LatLon} from '@okolica/core/geo/geometry';
import type {MapMouseEvent, MapTouchEvent} from 'maplibre-gl';
import {useRef} from 'react';

import {fromLngLat} from './mapLibreConversions';

const LONG_PRESS_MS = 500;

interface PressGestureOptions {
  onPress: (event: MapMouseEvent) => void;
  onLongPress?: (point: LatLon) => void;
}

/** maplibre-gl has no long-press event. Returns the map's event props that tell it from a press. */
export function usePressGestures({onPress, onLongPress}: PressGestureOptions) {
  const timer = useRef<number>(undefined);
  const isLongPress = useRef(false);

  function cancelTimer() {
    window.clearTimeout(timer.current);
  }

  function startTimer(event: MapMouseEvent | MapTouchEvent) {
    cancelTimer();
    isLongPress.current = false;
    timer.current = window.setTimeout(() => {
      isLongPress.current = true;
      onLongPress?.(fromLngLat(event.lngLat));
    }, LONG_PRESS_MS);
  }

  function handleTouchEnd({originalEvent}: MapTouchEvent) {
    cancelTimer();
    if (isLongPress.current && originalEvent.cancelable) {
      // Suppresses the mouse events that the browser emulates after a touch.
      originalEvent.preventDefault();
    }
  }

  function handleClick(event: MapMouseEvent) {
    if (!isLongPress.current) {
      onPress(event);
    }
  }

  return {
    onMouseDown: startTimer,
    onTouchStart: startTimer,
    onMouseUp: cancelTimer,
    onTouchEnd: handleTouchEnd,
    onTouchCancel: cancelTimer,
    onDragStart: cancelTimer,
    onRotateStart: cancelTimer,
    onZoomStart: cancelTimer,
    onClick: handleClick,
  };
}
