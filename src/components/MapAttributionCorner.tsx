import styled from 'styled-components/native';

import {MapAttribution} from './MapAttribution';

/** The credit in the bottom left corner of a map, clear of a button in the bottom right one. */
export function MapAttributionCorner() {
  return (
    <Corner pointerEvents="none">
      <MapAttribution />
    </Corner>
  );
}

const Corner = styled.View`
  position: absolute;
  right: 62px;
  bottom: 6px;
  left: 6px;
  align-items: flex-start;
`;
