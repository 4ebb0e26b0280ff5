import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import styled from 'styled-components/native';

import {color} from '@/constants/color';

import {AppText} from './AppText';
import {Column} from './Stack';
import {Touchable} from './Touchable';

interface ListRowProps {
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  title: ReactNode;
  subtitle?: string;
  trailingIcon?: LucideIcon;
  /** Outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  leading,
  title,
  subtitle,
  trailingIcon: TrailingIcon,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <Content>
      {leading}
      <Column $gap={2} $isFlexible>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" colorName="textMuted" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {TrailingIcon && <TrailingIcon size={20} color={color.textMuted} />}
    </Content>
  );

  return (
    <Container>
      <Column $isFlexible>
        {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
      </Column>
      {trailing}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  border-bottom-width: 1px;
  border-bottom-color: ${color.divider};
`;

const Content = styled.View`
  padding: 12px 0;
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;
