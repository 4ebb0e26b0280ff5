import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

import {AppText} from './AppText';
import {Chip} from './Chip';
import {Illustration} from './Illustration';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
  isError?: boolean;
  /** Leaves out the illustration where height is scarce. */
  isCompact?: boolean;
  /** Omit it when the screen's footer already holds the action. */
  action?: {label: string; icon?: LucideIcon; onPress: () => void};
}

/** Fills a list or a screen that has nothing to show, or that failed to load. */
export function EmptyState({
  icon,
  title,
  description,
  isError = false,
  isCompact = false,
  action,
}: EmptyStateProps) {
  return (
    <Container>
      {!isCompact && (
        <Illustration icon={icon} colorName={isError ? 'textMuted' : 'brand'} />
      )}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="bodySmall" colorName="textMuted" isCentered>
        {description}
      </AppText>
      {action && <Chip variant="brand" {...action} />}
    </Container>
  );
}

const Container = styled.View`
  padding: 16px 24px;
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 8px;
`;
