import {getScaleDenominator} from '@okolica/core/wms/scaleDenominator';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '@/hooks/useFormatters';
import {MAP_MAX_ZOOM, MAP_MIN_ZOOM} from '@/platform/MapView';

/** Leaves out a limit that lies beyond the map's own zoom range. */
export function useScaleRangeText({
  minZoom = MAP_MIN_ZOOM,
  maxZoom = MAP_MAX_ZOOM,
}: WmsLayer): string {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();

  function formatScale(zoom: number): string {
    return `1:${formatNumber(Number(getScaleDenominator(zoom).toPrecision(2)))}`;
  }

  const farthest = minZoom > MAP_MIN_ZOOM ? formatScale(minZoom) : null;
  const closest = maxZoom < MAP_MAX_ZOOM ? formatScale(maxZoom) : null;

  if (farthest && closest) {
    return t('layers.legend.boundedScales', {farthest, closest});
  }
  if (farthest) {
    return t('layers.legend.closeScales', {farthest});
  }
  return closest
    ? t('layers.legend.farScales', {closest})
    : t('layers.legend.anyScale');
}
