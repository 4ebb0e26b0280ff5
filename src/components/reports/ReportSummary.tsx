import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import type {Report} from '@/services/reports/report';

import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {IconTile} from '../IconTile';
import {Row} from '../Stack';
import {REPORT_CATEGORY_ICONS} from './categoryIcons';

export const REPORT_STATUS_STYLES = {
  Draft: {tone: 'neutral', icon: Pencil},
  Queued: {tone: 'warning', icon: Clock},
  Sent: {tone: 'success', icon: Check},
  Failed: {tone: 'danger', icon: TriangleAlert},
} as const;

/** A report's category and status. `children` go under the title. */
export function ReportSummary({
  report: {category, status},
  children,
}: PropsWithChildren<{report: Report}>) {
  const {t} = useTranslation();

  return (
    <Container>
      <IconTile
        icon={category ? REPORT_CATEGORY_ICONS[category] : Megaphone}
        tone={category ? 'brand' : 'neutral'}
      />
      <Content>
        <TitleRow $gap={4} $canWrap>
          <AppText variant="rowTitle">
            {category
              ? t(`reports.categories.${category}`)
              : t('reports.noCategory')}
          </AppText>
          <Badge
            label={t(`reports.statuses.${status}`)}
            {...REPORT_STATUS_STYLES[status]}
          />
        </TitleRow>
        {children}
      </Content>
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  gap: 12px;
`;

const Content = styled.View`
  flex: 1;
  justify-content: center;
  gap: 3px;
`;

const TitleRow = styled(Row)`
  justify-content: space-between;
`;
