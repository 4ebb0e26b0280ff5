import {useAtomValue} from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Notice} from '@/components/Notice';
import {Column, Row} from '@/components/Stack';
import {useDescribeGeometry} from '@/hooks/useDescribeGeometry';

import {MeasureControls} from './MeasureControls';
import {measurementAtom, verticesAtom} from './measureAtoms';

export function MeasureReadout() {
  const {t} = useTranslation();
  const describeGeometry = useDescribeGeometry();
  const measurement = useAtomValue(measurementAtom);
  const vertexCount = useAtomValue(verticesAtom).length;
  const result =
    measurement.status === 'complete'
      ? describeGeometry(measurement.geometry)
      : null;

  return (
    <Column $gap={4}>
      <ValueRow $canWrap>
        <AppText
          aria-live="polite"
          variant={result ? 'readout' : 'title'}
          colorName={result ? 'textPrimary' : 'textMuted'}>
          {result?.value ?? t('measure.vertexCount', {count: vertexCount})}
        </AppText>
        <MeasureControls />
      </ValueRow>
      {result && (
        <AppText variant="bodySmall" colorName="textMuted">
          {result.perimeter
            ? `${t('measure.perimeter')} ${result.perimeter}`
            : t('measure.totalLength')}
        </AppText>
      )}
      {measurement.status === 'incomplete' && (
        <AppText variant="bodySmall" colorName="textMuted">
          {vertexCount > 0
            ? t('measure.addVertices', {count: measurement.missingVertexCount})
            : t('measure.addFirstVertex')}
        </AppText>
      )}
      {measurement.status === 'selfIntersecting' && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          text={t('measure.selfIntersecting')}
        />
      )}
    </Column>
  );
}

const ValueRow = styled(Row)`
  justify-content: space-between;
`;
