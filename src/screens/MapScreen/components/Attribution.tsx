import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {color} from '@/constants/color';
import {radius} from '@/constants/layout';
import {usePlatform} from '@/platform/PlatformContext';

import {useLayerAttributions} from '../layers/useLayerAttributions';

export function Attribution() {
  const {municipality} = usePlatform();
  const credits = new Set([
    municipality.attribution,
    ...useLayerAttributions(),
  ]);

  return (
    <Container>
      <AppText
        variant="footnote"
        colorName="textSecondary"
        allowFontScaling={false}>
        {[...credits].join(' · ')}
      </AppText>
    </Container>
  );
}

const Container = styled.View`
  padding: 2px 6px;
  border-radius: ${radius.badge}px;
  background-color: ${color.translucentSurface};
`;
