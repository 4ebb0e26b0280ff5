import styled from 'styled-components/native';

import {AppText} from './AppText';

interface StatisticsRowProps {
  statistics: {label: string; value: string}[];
}

/** Two or three figures side by side, each above its label. They wrap when they do not fit. */
export function StatisticsRow({statistics}: StatisticsRowProps) {
  return (
    <Container>
      {statistics.map(({label, value}) => (
        <Cell
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}>
          <Value variant="title">{value}</Value>
          <AppText variant="caption" colorName="textMuted">
            {label}
          </AppText>
        </Cell>
      ))}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
`;

const Cell = styled.View`
  min-width: 26%;
  flex-grow: 1;
`;

const Value = styled(AppText)`
  font-variant: tabular-nums;
`;
