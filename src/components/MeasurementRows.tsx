import type {MeasuredGeometry} from '@okolica/core/measure/measurement';
import {useTranslation} from 'react-i18next';

import {useDescribeGeometry} from '@/hooks/useDescribeGeometry';

import {DetailRow} from './DetailRow';
import {Column} from './Stack';

export function MeasurementRows({geometry}: {geometry: MeasuredGeometry}) {
  const {t} = useTranslation();
  const describeGeometry = useDescribeGeometry();
  const {label, value, perimeter} = describeGeometry(geometry);

  return (
    <Column>
      <DetailRow label={label} value={value} />
      {perimeter !== undefined && (
        <DetailRow label={t('measure.perimeter')} value={perimeter} />
      )}
    </Column>
  );
}
