import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {radius} from '@/constants/layout';
import {COMPACT_FONT_SCALE} from '@/constants/typography';

import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface TileAction {
  label: string;
  /** Shown in place of a `label` that does not fit. */
  shortLabel?: string;
  icon: LucideIcon;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

/** Two or three equal buttons, each with its icon above its label. */
export function ActionTiles({actions}: {actions: TileAction[]}) {
  return (
    <Container>
      {actions.map(
        ({
          label,
          shortLabel = label,
          icon: Icon,
          onPress,
          isPrimary = false,
          isDisabled,
        }) => {
          const colorName = isPrimary ? 'surface' : 'textPrimary';
          return (
            <Tile
              key={label}
              aria-label={label}
              $isPrimary={isPrimary}
              isDisabled={isDisabled}
              onPress={onPress}>
              <Icon size={20} color={color[colorName]} />
              <AppText
                variant="captionStrong"
                colorName={colorName}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
                isCentered>
                {shortLabel}
              </AppText>
            </Tile>
          );
        },
      )}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  gap: 8px;
`;

const Tile = styled(Touchable)<{$isPrimary: boolean}>`
  min-height: 68px;
  padding: 8px 2px;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 4px;
  border-radius: ${radius.control}px;
  background-color: ${({$isPrimary}) => ($isPrimary ? color.brand : color.fill)};
`;
