import type {SearchKind} from '@okolica/core/search/searchItem';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';

import {SegmentedControl} from '@/components/SegmentedControl';
import {SCREEN_PADDING} from '@/constants/layout';

const FILTERS = ['all', 'poi', 'plot', 'address'] as const;
/** The window width in which the four full labels fit at the default text size. */
const MIN_FULL_LABELS_WIDTH = 360;

interface KindFilterProps {
  /** Undefined for all kinds. */
  kind: SearchKind | undefined;
  onChange: (kind: SearchKind | undefined) => void;
}

export function KindFilter({kind, onChange}: KindFilterProps) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_LABELS_WIDTH;
  const options = FILTERS.map(value => ({
    value,
    label: t(
      `search.filters.${value === 'poi' && isNarrow ? 'poiShort' : value}`,
    ),
  }));

  return (
    <Container>
      <SegmentedControl
        options={options}
        value={kind ?? 'all'}
        onChange={value => onChange(value === 'all' ? undefined : value)}
      />
    </Container>
  );
}

const Container = styled.View`
  padding: 4px ${SCREEN_PADDING}px 8px;
`;
