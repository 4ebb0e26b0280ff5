import {useAtomValue} from 'jotai';
import styled from 'styled-components/native';

import {mapSheetAtom} from '@/atoms/mapAtoms';

import {ActiveSheet} from './components/ActiveSheet';
import {BottomControls} from './components/BottomControls';
import {HomeMap} from './components/HomeMap';
import {Toolbar} from './components/Toolbar';
import {TopControls} from './components/TopControls';

export function MapScreen() {
  const sheet = useAtomValue(mapSheetAtom);

  return (
    <Container>
      <HomeMap />
      <TopControls />
      <BottomControls />
      {sheet ? <ActiveSheet sheet={sheet} /> : <Toolbar />}
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  overflow: hidden;
`;
