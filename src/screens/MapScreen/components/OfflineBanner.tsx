import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {color} from '@/constants/color';
import {floatingShadow, radius} from '@/constants/layout';
import {useIsOnline} from '@/hooks/useIsOnline';

export function OfflineBanner() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <Container role="status" aria-live="polite" style={floatingShadow}>
      <WifiOff size={16} color={color.surface} />
      <Message variant="chip" colorName="surface">
        {t('map.offline')}
      </Message>
    </Container>
  );
}

const Container = styled.View`
  max-width: 100%;
  margin: 4px 0;
  padding: 8px 14px;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  border-radius: ${radius.sheet}px;
  background-color: ${color.textSecondary};
`;

const Message = styled(AppText)`
  flex-shrink: 1;
`;
