import type {Route} from '@okolica/core/routes/route';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {RecordingBadge} from '@/components/RecordingBadge';
import {Column, Row} from '@/components/Stack';
import {Touchable} from '@/components/Touchable';
import {color} from '@/constants/color';
import {useFormatters} from '@/hooks/useFormatters';
import {useMapActions} from '@/hooks/useMapActions';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {formatDuration} from '@/utils/formatDuration';

import {TrackThumbnail} from './TrackThumbnail';

export function RouteRow({route}: {route: Route}) {
  const {formatDateTime, formatLength} = useFormatters();
  const navigation = useStackNavigation();
  const {showOnMap} = useMapActions();
  const isActive = route.status !== 'Finished';

  function handlePress() {
    if (isActive) {
      showOnMap({type: 'record'});
    } else {
      navigation.navigate('RouteDetail', {routeId: route.id});
    }
  }

  return (
    <Container onPress={handlePress}>
      <TrackThumbnail path={route.thumbnailPath} />
      <Column $gap={2} $isFlexible>
        <AppText variant="rowTitle" numberOfLines={2}>
          {route.name}
        </AppText>
        <AppText variant="chip" colorName="textSecondary">
          {`${formatLength(route.distanceM)} · ${formatDuration(route.durationS)}`}
        </AppText>
        <Row $gap={6} $canWrap>
          {isActive && <RecordingBadge isPaused={route.status === 'Paused'} />}
          <AppText variant="caption" colorName="textMuted">
            {formatDateTime(route.startedAt)}
          </AppText>
        </Row>
      </Column>
      <ChevronRight size={20} color={color.textMuted} />
    </Container>
  );
}

const Container = styled(Touchable)`
  padding: 12px 0;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  border-bottom-width: 1px;
  border-bottom-color: ${color.divider};
`;
