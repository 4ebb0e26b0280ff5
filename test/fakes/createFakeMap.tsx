import {expandBounds, getBoundsCenter} from '@okolica/core/geo/bounds';
import {getMetersPerPixel} from '@okolica/core/geo/mapScale';
import {type RefObject, useEffect, useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';

import type {CameraTarget, MapViewProps, MapViewport} from '@/platform/MapView';

const VIEW_SIZE_PX = 390;

function computeViewport(
  target: CameraTarget,
  currentZoom: number,
): MapViewport {
  if ('bounds' in target) {
    const [west, , east] = target.bounds;
    const zoom = Math.log2((360 * VIEW_SIZE_PX) / (512 * (east - west)));
    return {
      center: getBoundsCenter(target.bounds),
      zoom,
      bearing: 0,
      bounds: target.bounds,
    };
  }
  const {center, zoom = currentZoom, bearing = 0} = target;
  const sizeM = VIEW_SIZE_PX * getMetersPerPixel(zoom, center.lat);
  return {
    center,
    zoom,
    bearing,
    bounds: expandBounds(
      [center.lon, center.lat, center.lon, center.lat],
      sizeM,
    ),
  };
}

/** The fake `MapView`, with access to the instance that was mounted last. Call its handlers inside `act`. */
export function createFakeMap() {
  const mountedMaps = new Set<RefObject<MapViewProps>>();
  let currentZoom = 12;

  function getProps(): MapViewProps {
    const topmostMap = [...mountedMaps].at(-1);
    if (!topmostMap) {
      throw new Error('No MapView is mounted.');
    }
    return topmostMap.current;
  }

  function reportViewport(props: MapViewProps, target: CameraTarget): void {
    const viewport = computeViewport(target, currentZoom);
    currentZoom = viewport.zoom;
    props.onViewportChange?.(viewport);
  }

  /** Moves the camera as a gesture of the user does. */
  function panCamera(target: CameraTarget): void {
    getProps().onGestureStart?.();
    reportViewport(getProps(), target);
  }

  function FakeMapView(props: MapViewProps) {
    const propsRef = useRef(props);
    propsRef.current = props;

    useLayoutEffect(() => {
      mountedMaps.add(propsRef);
      return () => {
        mountedMaps.delete(propsRef);
      };
    }, []);

    useEffect(() => {
      if (props.camera) {
        reportViewport(propsRef.current, props.camera.target);
      }
    }, [props.camera]);

    return <View aria-label={props.accessibilityLabel} />;
  }

  return {FakeMapView, getProps, panCamera};
}
