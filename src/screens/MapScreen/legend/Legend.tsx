import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import ImageOff from 'lucide-react-native/icons/image-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {Notice} from '@/components/Notice';
import {SkeletonList} from '@/components/SkeletonList';
import {color} from '@/constants/color';
import {SCREEN_PADDING, radius} from '@/constants/layout';
import {useIsOnline} from '@/hooks/useIsOnline';

import {LegendImage} from './LegendImage';
import {useLegendImages} from './useLegendImages';

const CARD_PADDING = 10;
const CARD_BORDER_WIDTH = 1;

export function Legend({layer}: {layer: WmsLayer}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const frame = useSafeAreaFrame();
  const {images, isAbsent, isLoading, hasFailed, retry} =
    useLegendImages(layer);
  const availableWidth =
    frame.width - 2 * (SCREEN_PADDING + CARD_BORDER_WIDTH + CARD_PADDING);

  return (
    <>
      {isAbsent && <Notice text={t('layers.legend.absent')} />}
      {hasFailed && !isOnline && (
        <Notice icon={WifiOff} text={t('layers.legend.offline')} />
      )}
      {hasFailed && isOnline && (
        <Notice
          tone="warning"
          icon={ImageOff}
          text={
            images.length > 0
              ? t('layers.legend.partlyFailed')
              : t('layers.legend.failed')
          }
          action={{label: t('common.retry'), onPress: retry}}
        />
      )}
      {(images.length > 0 || isLoading) && (
        <Card>
          {images.map(source => (
            <LegendImage
              key={source.uri}
              source={source}
              label={t('layers.legend.label', {title: layer.title})}
              availableWidth={availableWidth}
            />
          ))}
          {isLoading && <SkeletonList rowCount={images.length > 0 ? 1 : 3} />}
        </Card>
      )}
    </>
  );
}

const Card = styled.View`
  padding: ${CARD_PADDING}px;
  border: ${CARD_BORDER_WIDTH}px solid ${color.outline};
  border-radius: ${radius.control}px;
`;
