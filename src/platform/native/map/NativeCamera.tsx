import {Camera, type CameraRef} from '@maplibre/maplibre-react-native';
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import {
  CAMERA_DURATION_MS,
  MAP_MAX_ZOOM,
  MAP_MIN_ZOOM,
  type MapCamera,
} from '../../MapView';
import {
  type MapSize,
  type ZoomAndBearing,
  computeViewState,
} from './computeViewState';

interface NativeCameraProps {
  camera: MapCamera | null;
  mapSize: MapSize;
  /** Android discards a camera command that arrives before the style has loaded. */
  isStyleLoaded: boolean;
  /** Where the last movement ended or the running one will end. Null until the map reports its view. */
  zoomAndBearingRef: RefObject<ZoomAndBearing | null>;
}

export function NativeCamera({
  camera,
  mapSize,
  isStyleLoaded,
  zoomAndBearingRef,
}: NativeCameraProps) {
  const cameraRef = useRef<CameraRef>(null);
  const appliedCamera = useRef(camera);
  const isPositioned = useRef(camera !== null);
  const [initialViewState] = useState(() =>
    camera ? computeViewState(camera, mapSize) : undefined,
  );

  const moveCamera = useEffectEvent((nextCamera: MapCamera) => {
    const viewState = computeViewState(
      nextCamera,
      mapSize,
      zoomAndBearingRef.current ?? initialViewState,
    );
    cameraRef.current?.easeTo({
      ...viewState,
      duration: isPositioned.current ? CAMERA_DURATION_MS : 0,
    });
    isPositioned.current = true;
    zoomAndBearingRef.current = viewState;
  });

  useEffect(() => {
    if (!isStyleLoaded || camera === appliedCamera.current) {
      return;
    }
    appliedCamera.current = camera;
    if (camera) {
      moveCamera(camera);
    }
  }, [camera, isStyleLoaded]);

  return (
    <Camera
      ref={cameraRef}
      initialViewState={initialViewState}
      minZoom={MAP_MIN_ZOOM}
      maxZoom={MAP_MAX_ZOOM}
    />
  );
}
