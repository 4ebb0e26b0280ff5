import styled from 'styled-components/native';

export const Column = styled.View<{$gap?: number; $isFlexible?: boolean}>`
  gap: ${({$gap = 0}) => $gap}px;
  ${({$isFlexible}) => $isFlexible && 'flex: 1;'}
`;

export const Row = styled(Column)<{$canWrap?: boolean}>`
  flex-direction: row;
  align-items: center;
  flex-wrap: ${({$canWrap}) => ($canWrap ? 'wrap' : 'nowrap')};
`;
