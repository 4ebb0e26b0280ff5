import {THUMBNAIL_SIZE} from '@okolica/core/routes/thumbnail';
import RouteIcon from 'lucide-react-native/icons/route';
import Svg, {Path} from 'react-native-svg';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {radius} from '@/constants/layout';

const TILE_SIZE = 64;
const MARGIN = 22;
const VIEW_BOX_SIZE = THUMBNAIL_SIZE + 2 * MARGIN;

/** Shows an icon when `path` is empty. */
export function TrackThumbnail({path}: {path: string}) {
  return (
    <Tile aria-hidden>
      {path ? (
        <Svg
          width={TILE_SIZE}
          height={TILE_SIZE}
          viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          <Path
            d={path}
            fill="none"
            stroke={color.route}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <RouteIcon size={24} color={color.textMuted} />
      )}
    </Tile>
  );
}

const Tile = styled.View`
  width: ${TILE_SIZE}px;
  height: ${TILE_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.tile}px;
  background-color: ${color.fill};
`;
