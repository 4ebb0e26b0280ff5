import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {SCREEN_PADDING} from '@/constants/layout';

/** The last child of a `Screen`: its primary action. */
export const ScreenFooter = styled.View`
  padding: 12px ${SCREEN_PADDING}px;
  gap: 8px;
  border-top-width: 1px;
  border-top-color: ${color.divider};
`;
