import {
  getMetersPerPixel,
  getScaleBarLengthM,
} from '@okolica/core/geo/mapScale';
import {useAtomValue} from 'jotai';
import {View} from 'react-native';
import styled from 'styled-components/native';

import {viewportAtom} from '@/atoms/mapAtoms';
import {AppText} from '@/components/AppText';
import {color} from '@/constants/color';
import {useFormatters} from '@/hooks/useFormatters';

const MAX_WIDTH = 96;

export function ScaleBar() {
  const viewport = useAtomValue(viewportAtom);
  const {formatQuantity} = useFormatters();

  if (!viewport) {
    return null;
  }
  const metersPerPixel = getMetersPerPixel(viewport.zoom, viewport.center.lat);
  const lengthM = getScaleBarLengthM(metersPerPixel * MAX_WIDTH);

  return (
    <View aria-hidden>
      <AppText variant="footnote" allowFontScaling={false}>
        {lengthM >= 1000
          ? formatQuantity(lengthM / 1000, 'km')
          : formatQuantity(lengthM, 'm')}
      </AppText>
      <Bar style={{width: lengthM / metersPerPixel}} />
    </View>
  );
}

const Bar = styled.View`
  height: 5px;
  border: 1.5px solid ${color.textSecondary};
  border-top-width: 0;
`;
