import Layers from 'lucide-react-native/icons/layers';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import type {FeatureQuery} from '@/api/fetchFeatureInfo';
import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {SkeletonList} from '@/components/SkeletonList';
import {Column, Row} from '@/components/Stack';
import {Touchable} from '@/components/Touchable';
import {color} from '@/constants/color';
import {MIN_TOUCH_SIZE} from '@/constants/layout';

import {FeatureList} from './FeatureList';
import {useFeatureInfo} from './useFeatureInfo';

export function LayerResult({query}: {query: FeatureQuery}) {
  const {t} = useTranslation();
  const {
    data: features,
    isError,
    isLoading,
    isPaused,
    refetch,
  } = useFeatureInfo(query);
  const {title} = query.layer;

  return (
    <Column role="group" aria-label={title} aria-live="polite">
      <Header $gap={8}>
        <Layers
          size={18}
          color={features?.length ? color.brand : color.textMuted}
        />
        <Title role="heading" variant="rowTitle">
          {title}
        </Title>
        {features?.length === 0 && (
          <Badge tone="neutral" label={t('identify.noData')} />
        )}
        {isPaused && (
          <Badge
            tone="neutral"
            icon={WifiOff}
            label={t('layers.status.offline')}
          />
        )}
        {isError && (
          <RetryButton
            aria-label={t('identify.retry', {title})}
            onPress={() => void refetch()}>
            <Badge
              tone="danger"
              icon={RotateCw}
              label={t('layers.status.notResponding')}
            />
          </RetryButton>
        )}
      </Header>
      {isLoading && <SkeletonList rowCount={1} hasThumbnails={false} />}
      {features && <FeatureList features={features} />}
    </Column>
  );
}

const Header = styled(Row)`
  min-height: 32px;
`;

const Title = styled(AppText)`
  flex: 1;
`;

const RetryButton = styled(Touchable)`
  min-height: ${MIN_TOUCH_SIZE}px;
  justify-content: center;
`;
