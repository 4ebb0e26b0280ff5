import styled from 'styled-components/native';

import {MapAttribution} from '@/components/MapAttribution';
import {MAP_PADDING} from '@/constants/layout';

import {useMapLayout} from '../hooks/useMapLayout';
import {useLayerAttributions} from '../layers/useLayerAttributions';
import {LocateButton} from '../location/LocateButton';
import {CompassButton} from './CompassButton';
import {ScaleBar} from './ScaleBar';

const MIN_UNCOVERED_HEIGHT = 100;

export function BottomControls() {
  const {bottomInset, uncoveredHeight} = useMapLayout();

  if (uncoveredHeight < MIN_UNCOVERED_HEIGHT) {
    return null;
  }
  return (
    <Container pointerEvents="box-none" style={{bottom: bottomInset}}>
      <Captions pointerEvents="none">
        <ScaleBar />
        <HomeMapAttribution />
      </Captions>
      <Buttons pointerEvents="box-none">
        <CompassButton />
        <LocateButton />
      </Buttons>
    </Container>
  );
}

/** A component of its own, so that a change of opacity renders nothing else again. */
function HomeMapAttribution() {
  return <MapAttribution layerCredits={useLayerAttributions()} />;
}

const Container = styled.View`
  position: absolute;
  right: ${MAP_PADDING}px;
  left: ${MAP_PADDING}px;
  padding-bottom: 14px;
  flex-direction: row;
  align-items: flex-end;
  gap: 8px;
`;

const Captions = styled.View`
  flex: 1;
  align-items: flex-start;
  gap: 6px;
`;

const Buttons = styled.View`
  align-items: flex-end;
  gap: 8px;
`;
