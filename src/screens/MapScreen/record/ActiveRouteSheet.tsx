import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {RecordingBadge} from '@/components/RecordingBadge';
import {Row} from '@/components/Stack';
import {StatisticsRow} from '@/components/StatisticsRow';
import {useFormatters} from '@/hooks/useFormatters';
import {useMapActions} from '@/hooks/useMapActions';
import type {Recording} from '@/services/routes/Recording';

import {MapSheet} from '../components/MapSheet';
import {BackgroundNotice} from './BackgroundNotice';
import {PausedNotice} from './PausedNotice';
import {RecordingControls} from './RecordingControls';
import {SignalNotice} from './SignalNotice';
import {useElapsedTime} from './useElapsedTime';
import {useGpsSignal} from './useGpsSignal';
import {useRecordingCamera} from './useRecordingCamera';

export function ActiveRouteSheet({recording}: {recording: Recording}) {
  const {t} = useTranslation();
  const {formatLength, formatNumber} = useFormatters();
  const {closeSheet} = useMapActions();
  const {accuracyText} = useGpsSignal();
  const elapsedTime = useElapsedTime(recording);
  useRecordingCamera(recording);
  const {route, interruption} = recording;
  const isPaused = route.status === 'Paused';

  return (
    <MapSheet
      onClose={closeSheet}
      header={
        <Header $canWrap>
          <AppText role="timer" variant="readout">
            {elapsedTime}
          </AppText>
          <RecordingBadge isPaused={isPaused} />
        </Header>
      }
      footer={<RecordingControls route={route} />}>
      <StatisticsRow
        statistics={[
          {
            label: t('routes.statistics.distance'),
            value: formatLength(route.distanceM),
          },
          {
            label: t('routes.statistics.points'),
            value: formatNumber(route.pointCount),
          },
          {label: t('routes.statistics.accuracy'), value: accuracyText},
        ]}
      />
      {isPaused ? (
        <PausedNotice recording={recording} />
      ) : (
        <>
          <SignalNotice />
          <BackgroundNotice
            hasLeftForeground={interruption === 'leftForeground'}
          />
        </>
      )}
    </MapSheet>
  );
}

const Header = styled(Row)`
  justify-content: space-between;
`;
