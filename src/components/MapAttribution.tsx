import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {radius} from '@/constants/layout';
import {usePlatform} from '@/platform/PlatformContext';

import {AppText} from './AppText';

/** Credits the base map and each of `layerCredits`. */
export function MapAttribution({layerCredits = []}: {layerCredits?: string[]}) {
  const {municipality} = usePlatform();
  const credits = new Set([municipality.attribution, ...layerCredits]);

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
