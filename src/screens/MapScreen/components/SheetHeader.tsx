import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {Column, Row} from '@/components/Stack';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown above the title. */
  badge?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  badge,
  onClose,
}: SheetHeaderProps) {
  const {t} = useTranslation();

  return (
    <Row $gap={8}>
      <Column $isFlexible>
        {badge && <BadgeRow $gap={8}>{badge}</BadgeRow>}
        <AppText role="heading" variant="title" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" colorName="textMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <CloseButton
        variant="filled"
        icon={X}
        label={t('common.close')}
        onPress={onClose}
      />
    </Row>
  );
}

const BadgeRow = styled(Row)`
  margin-bottom: 6px;
`;

const CloseButton = styled(IconButton)`
  margin-right: -4px;
  align-self: flex-start;
`;
