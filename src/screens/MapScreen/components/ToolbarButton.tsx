import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Touchable} from '@/components/Touchable';
import {color} from '@/constants/color';
import {radius} from '@/constants/layout';
import {COMPACT_FONT_SCALE} from '@/constants/typography';

import {TOOLBAR_HEIGHT} from '../hooks/useMapLayout';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

export function ToolbarButton({
  icon: Icon,
  label,
  onPress,
  isPrimary = false,
}: ToolbarButtonProps) {
  return (
    <Container onPress={onPress}>
      {isPrimary ? (
        <RaisedDisc>
          <Icon size={22} color={color.surface} />
        </RaisedDisc>
      ) : (
        <Icon size={22} color={color.textSecondary} />
      )}
      <AppText
        variant="toolbar"
        colorName="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled(Touchable)`
  height: ${TOOLBAR_HEIGHT}px;
  padding-bottom: 7px;
  flex: 1;
  align-items: center;
  justify-content: flex-end;
  gap: 6px;
`;

const RaisedDisc = styled.View`
  width: 52px;
  height: 52px;
  margin: -12px 0 -5px;
  align-items: center;
  justify-content: center;
  border: 3px solid ${color.surface};
  border-radius: ${radius.pill}px;
  background-color: ${color.brand};
`;
