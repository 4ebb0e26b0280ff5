import Siren from 'lucide-react-native/icons/siren';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Column, Row} from '@/components/Stack';
import {color} from '@/constants/color';

export function EmergencyNote() {
  const {t} = useTranslation();

  return (
    <Container $gap={6}>
      <Siren size={16} color={color.danger} />
      <Column $isFlexible>
        <AppText variant="caption" colorName="textSecondary">
          {t('reports.form.emergency')}
        </AppText>
      </Column>
    </Container>
  );
}

const Container = styled(Row)`
  margin-bottom: -8px;
`;
