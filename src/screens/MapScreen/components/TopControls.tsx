import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {IconButton} from '@/components/IconButton';
import {MAP_PADDING} from '@/constants/layout';
import {useMapActions} from '@/hooks/useMapActions';

import {useMapLayout} from '../hooks/useMapLayout';
import {LayerStatusPill} from '../layers/LayerStatusPill';
import {RecordingPill} from '../record/RecordingPill';
import {MunicipalityPill} from './MunicipalityPill';
import {OfflineBanner} from './OfflineBanner';
import {SearchBar} from './SearchBar';
import {ShortcutChips} from './ShortcutChips';

export function TopControls() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {header} = useMapLayout();
  const {closeSheet} = useMapActions();

  return (
    <Container pointerEvents="box-none" style={{top: insets.top + 8}}>
      {header === 'back' && (
        <IconButton
          variant="floating"
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={closeSheet}
        />
      )}
      {header === 'search' && (
        <>
          <SearchBar />
          <ShortcutChips />
        </>
      )}
      <OfflineBanner />
      {header === 'search' && (
        <>
          <RecordingPill />
          <LayerStatusPill />
          <MunicipalityPill />
        </>
      )}
    </Container>
  );
}

const Container = styled.View`
  position: absolute;
  right: ${MAP_PADDING}px;
  left: ${MAP_PADDING}px;
  align-items: flex-start;
`;
