import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {radius} from '@/constants/layout';
import {PIN_SIZE} from '@/constants/pin';

/** Lowers the centre, so that a pin standing on it is not near the top edge of a small map. */
export const PIN_CAMERA_PADDING = {
  top: PIN_SIZE.height / 2,
  right: 0,
  bottom: 0,
  left: 0,
};

/** Holds a map inside scrolling content. */
export const InlineMapFrame = styled.View<{$hasError?: boolean}>`
  height: 156px;
  overflow: hidden;
  border: ${({$hasError}) =>
    $hasError ? `2px solid ${color.danger}` : `1px solid ${color.outline}`};
  border-radius: ${radius.control}px;
`;
