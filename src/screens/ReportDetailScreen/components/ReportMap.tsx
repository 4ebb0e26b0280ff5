import type {LatLon} from '@okolica/core/geo/geometry';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {BaseMap} from '@/components/BaseMap';
import {InlineMapFrame, PIN_CAMERA_PADDING} from '@/components/InlineMapFrame';
import {MapAttributionCorner} from '@/components/MapAttributionCorner';
import {Pin} from '@/components/Pin';

export const REPORT_ZOOM = 16;

export function ReportMap({point}: {point: LatLon}) {
  const {t} = useTranslation();
  const camera = useMemo(
    () => ({
      target: {center: point, zoom: REPORT_ZOOM},
      padding: PIN_CAMERA_PADDING,
    }),
    [point],
  );

  return (
    <InlineMapFrame>
      <BaseMap
        isStatic
        accessibilityLabel={t('reports.detail.mapLabel')}
        camera={camera}
        marker={{point, view: <Pin />}}
      />
      <MapAttributionCorner />
    </InlineMapFrame>
  );
}
