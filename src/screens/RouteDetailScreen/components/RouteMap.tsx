import type {RoutePoint} from '@okolica/core/routes/route';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {BaseMap} from '@/components/BaseMap';
import {MapAttributionCorner} from '@/components/MapAttributionCorner';
import {color} from '@/constants/color';
import {radius} from '@/constants/layout';
import {
  buildEndpointSource,
  buildTrackSource,
  getTrackTarget,
} from '@/map/routeShapes';

const CAMERA_PADDING = {top: 28, right: 32, bottom: 44, left: 32};

/** `points` must not be empty. */
export function RouteMap({points}: {points: RoutePoint[]}) {
  const {t} = useTranslation();
  const [camera, setCamera] = useState(() => ({
    target: getTrackTarget(points),
    padding: CAMERA_PADDING,
  }));
  const shapes = useMemo(
    () => [
      buildTrackSource('route', points),
      ...points
        .slice(0, 1)
        .map(point => buildEndpointSource('route-start', point)),
      ...points.slice(-1).map(point => buildEndpointSource('route-end', point)),
    ],
    [points],
  );

  /** A new camera object fits the track into the frame's new size. */
  function handleLayout() {
    setCamera({...camera});
  }

  return (
    <Frame onLayout={handleLayout}>
      <BaseMap
        accessibilityLabel={t('routes.detail.mapLabel')}
        camera={camera}
        shapes={shapes}
      />
      <MapAttributionCorner />
    </Frame>
  );
}

const Frame = styled.View`
  min-height: 180px;
  flex-grow: 1;
  overflow: hidden;
  border: 1px solid ${color.outline};
  border-radius: ${radius.control}px;
`;
