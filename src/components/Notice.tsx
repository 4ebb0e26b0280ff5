import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import styled from 'styled-components/native';

import {type ColorName, type Tone, color, toneColors} from '@/constants/color';
import {MIN_TOUCH_SIZE, radius} from '@/constants/layout';

import {AppText} from './AppText';
import {Column} from './Stack';
import {Touchable} from './Touchable';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: {label: string; onPress: () => void};
}

export function Notice({
  text,
  tone = 'neutral',
  icon: Icon = Info,
  action,
}: NoticeProps) {
  const {foreground, background} = toneColors[tone];

  return (
    <Container $background={background} aria-live="polite">
      <IconFrame>
        <Icon size={18} color={color[foreground]} />
      </IconFrame>
      <Column $isFlexible>
        <AppText variant="chip" colorName={foreground}>
          {text}
        </AppText>
        {action && (
          <Action onPress={action.onPress}>
            <ActionLabel variant="label" colorName={foreground}>
              {action.label}
            </ActionLabel>
          </Action>
        )}
      </Column>
    </Container>
  );
}

const Container = styled.View<{$background: ColorName}>`
  padding: 10px 12px;
  flex-direction: row;
  gap: 10px;
  border-radius: ${radius.tile}px;
  background-color: ${({$background}) => color[$background]};
`;

const IconFrame = styled.View`
  padding-top: 1px;
`;

const Action = styled(Touchable)`
  min-height: ${MIN_TOUCH_SIZE}px;
  margin: -8px 0 -10px;
  justify-content: center;
`;

const ActionLabel = styled(AppText)`
  text-decoration-line: underline;
`;
