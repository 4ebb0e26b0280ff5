import {Children, type PropsWithChildren} from 'react';
import styled from 'styled-components/native';

/** Buttons side by side. When their labels do not fit in one row, they stack. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <Container>
      {Children.map(children, child => child && <Cell>{child}</Cell>)}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
`;

const Cell = styled.View`
  flex-grow: 1;
  min-width: 44%;
`;
