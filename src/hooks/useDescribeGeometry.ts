import {getAreaM2} from '@okolica/core/geo/area';
import {
  type MeasuredGeometry,
  getLengthM,
} from '@okolica/core/measure/measurement';
import {useTranslation} from 'react-i18next';

import {useFormatters} from './useFormatters';

interface GeometryDescription {
  /** "Length" or "Area". */
  label: string;
  value: string;
  perimeter?: string;
}

/** The returned function formats the length of a line, or the area and perimeter of a polygon. */
export function useDescribeGeometry() {
  const {t} = useTranslation();
  const {formatArea, formatLength} = useFormatters();

  return (geometry: MeasuredGeometry): GeometryDescription => {
    const length = formatLength(getLengthM(geometry));
    return geometry.type === 'LineString'
      ? {label: t('measure.length'), value: length}
      : {
          label: t('measure.area'),
          value: formatArea(getAreaM2(geometry)),
          perimeter: length,
        };
  };
}
