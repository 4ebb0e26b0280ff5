import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {radius} from '@/constants/layout';

import {Column, Row} from './Stack';

interface SkeletonListProps {
  rowCount?: number;
  hasThumbnails?: boolean;
}

export function SkeletonList({
  rowCount = 4,
  hasThumbnails = true,
}: SkeletonListProps) {
  const {t} = useTranslation();

  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: rowCount}, (_, rowIndex) => (
        <SkeletonRow key={rowIndex} $gap={12}>
          {hasThumbnails && <Thumbnail />}
          <Column $gap={8} $isFlexible>
            <Line $widthPercent={rowIndex % 2 === 0 ? 62 : 78} />
            <Line $widthPercent={40} />
          </Column>
        </SkeletonRow>
      ))}
    </Column>
  );
}

const SkeletonRow = styled(Row)`
  padding: 12px 0;
`;

const Thumbnail = styled.View`
  width: 40px;
  height: 40px;
  border-radius: ${radius.tile}px;
  background-color: ${color.divider};
`;

const Line = styled.View<{$widthPercent: number}>`
  width: ${({$widthPercent}) => $widthPercent}%;
  height: 12px;
  border-radius: ${radius.badge}px;
  background-color: ${color.divider};
`;
