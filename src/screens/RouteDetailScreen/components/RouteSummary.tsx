import type {Route} from '@okolica/core/routes/route';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {Column, Row} from '@/components/Stack';
import {StatisticsRow} from '@/components/StatisticsRow';
import {useFormatters} from '@/hooks/useFormatters';
import {formatDuration} from '@/utils/formatDuration';

const KMH_PER_MPS = 3.6;

interface RouteSummaryProps {
  route: Route;
  onRename: () => void;
}

export function RouteSummary({route, onRename}: RouteSummaryProps) {
  const {t} = useTranslation();
  const {formatDateTime, formatLength, formatNumber, formatQuantity} =
    useFormatters();
  const {distanceM, durationS, pointCount} = route;
  const pointCountText = t('routes.detail.pointCount', {
    count: pointCount,
    formattedCount: formatNumber(pointCount),
  });
  const speedText =
    durationS > 0
      ? formatQuantity((distanceM / durationS) * KMH_PER_MPS, 'km/h', 1)
      : '–';

  return (
    <Column $gap={16}>
      <Row $gap={8}>
        <Column $isFlexible>
          <AppText role="heading" variant="title">
            {route.name}
          </AppText>
          <AppText variant="bodySmall" colorName="textMuted">
            {`${formatDateTime(route.startedAt)} · ${pointCountText}`}
          </AppText>
        </Column>
        <IconButton
          variant="filled"
          icon={Pencil}
          label={t('routes.rename.title')}
          onPress={onRename}
        />
      </Row>
      <StatisticsRow
        statistics={[
          {
            label: t('routes.statistics.distance'),
            value: formatLength(distanceM),
          },
          {
            label: t('routes.statistics.duration'),
            value: formatDuration(durationS),
          },
          {label: t('routes.statistics.speed'), value: speedText},
        ]}
      />
    </Column>
  );
}
