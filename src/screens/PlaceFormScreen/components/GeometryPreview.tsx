import type {MeasuredGeometry} from '@okolica/core/measure/measurement';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {BaseMap} from '@/components/BaseMap';
import {InlineMapFrame} from '@/components/InlineMapFrame';
import {MapAttributionCorner} from '@/components/MapAttributionCorner';
import {buildPlaceGeometryShape, getGeometryTarget} from '@/map/placeShapes';

const CAMERA_PADDING = {top: 16, right: 16, bottom: 16, left: 16};

export function GeometryPreview({geometry}: {geometry: MeasuredGeometry}) {
  const {t} = useTranslation();
  const camera = useMemo(
    () => ({target: getGeometryTarget(geometry), padding: CAMERA_PADDING}),
    [geometry],
  );
  const shapes = useMemo(
    () => [buildPlaceGeometryShape([geometry])],
    [geometry],
  );

  return (
    <InlineMapFrame pointerEvents="none">
      <BaseMap
        accessibilityLabel={t('places.form.measurementMap')}
        camera={camera}
        shapes={shapes}
        isStatic
      />
      <MapAttributionCorner />
    </InlineMapFrame>
  );
}
