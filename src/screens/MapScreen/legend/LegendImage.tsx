import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import {AppText} from '@/components/AppText';
import {Column, Row} from '@/components/Stack';
import {color} from '@/constants/color';

import {getLegendScale} from './legendScale';
import type {LegendImageSource} from './useLegendImages';

interface LegendImageProps {
  source: LegendImageSource;
  label: string;
  availableWidth: number;
}

export function LegendImage({source, label, availableWidth}: LegendImageProps) {
  const {t} = useTranslation();
  const scale = getLegendScale(source.width, availableWidth);
  const width = Math.floor(source.width * scale);

  const image = (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={{uri: source.uri}}
      // Android would otherwise downsample a tall image.
      resizeMethod="none"
      style={{width, height: source.height * scale}}
    />
  );

  if (width <= availableWidth) {
    return image;
  }
  return (
    <Column $gap={4}>
      <Row $gap={6}>
        <MoveHorizontal size={14} color={color.textMuted} />
        <Column $isFlexible>
          <AppText variant="caption" colorName="textMuted">
            {t('layers.legend.scrollHint')}
          </AppText>
        </Column>
      </Row>
      <ScrollView horizontal>{image}</ScrollView>
    </Column>
  );
}
