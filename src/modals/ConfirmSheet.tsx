import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {IconTile} from '@/components/IconTile';
import {Column} from '@/components/Stack';
import type {Tone} from '@/constants/color';

import {ModalSheet} from './ModalSheet';

interface ConfirmSheetProps {
  icon: LucideIcon;
  /** `danger` also colours the confirm button. */
  tone?: Tone;
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  icon,
  tone = 'brand',
  title,
  description,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<ConfirmSheetProps>) {
  const {t} = useTranslation();

  return (
    <ModalSheet
      label={title}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
          <Button
            variant={tone === 'danger' ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      }>
      <IconTile icon={icon} tone={tone} size={48} />
      <Column $gap={4}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="bodySmall" colorName="textSecondary">
          {description}
        </AppText>
      </Column>
      {children}
    </ModalSheet>
  );
}
