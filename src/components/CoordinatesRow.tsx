import {formatCs92, formatWgs84} from '@okolica/core/coordinates/formatPoint';
import type {LatLon} from '@okolica/core/geo/geometry';
import {isInPolandBounds} from '@okolica/core/geo/poland';
import {useTranslation} from 'react-i18next';

import {useSetting} from '@/hooks/useSetting';

import {DetailRow} from './DetailRow';

/** Copyable coordinates in the format chosen in Settings. A point outside Poland is always in WGS84. */
export function CoordinatesRow({point}: {point: LatLon}) {
  const {t} = useTranslation();
  const preferredFormat = useSetting('coordFormat');
  const format = isInPolandBounds(point) ? preferredFormat : 'wgs84';

  return (
    <DetailRow
      label={t(`coordinates.formats.${format}.name`)}
      value={format === 'cs92' ? formatCs92(point) : formatWgs84(point)}
      isCopyable
    />
  );
}
