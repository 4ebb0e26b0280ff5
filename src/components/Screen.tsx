import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {SCREEN_PADDING} from '@/constants/layout';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {KeyboardSafeArea} from './KeyboardSafeArea';
import {Column} from './Stack';

interface ScreenProps {
  /** A heading, or a control that takes its position. */
  title: ReactNode;
  headerAction?: ReactNode;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

/** The root of every stack screen: safe areas, the keyboard and the header. */
export function Screen({
  title,
  headerAction,
  onBack,
  children,
}: PropsWithChildren<ScreenProps>) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();

  return (
    <Container>
      <KeyboardSafeArea>
        <Header style={{marginTop: insets.top}}>
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
          <Column $isFlexible>
            {typeof title === 'string' ? (
              <AppText role="heading" variant="title" numberOfLines={1}>
                {title}
              </AppText>
            ) : (
              title
            )}
          </Column>
          {headerAction}
        </Header>
        {children}
      </KeyboardSafeArea>
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  background-color: ${color.surface};
`;

const Header = styled.View`
  min-height: 60px;
  padding: 0 ${SCREEN_PADDING}px 0 10px;
  flex-direction: row;
  align-items: center;
  gap: 2px;
`;
