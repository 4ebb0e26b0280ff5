import Bookmark from 'lucide-react-native/icons/bookmark';
import Layers from 'lucide-react-native/icons/layers';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {floatingShadow, radius} from '@/constants/layout';
import {useMapActions} from '@/hooks/useMapActions';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {ToolbarButton} from './ToolbarButton';

export function Toolbar() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const {openSheet} = useMapActions();

  return (
    <Container
      role="toolbar"
      style={[floatingShadow, {paddingBottom: insets.bottom}]}>
      <ToolbarButton
        icon={Layers}
        label={t('map.toolbar.layers')}
        onPress={() => openSheet({type: 'layers'})}
      />
      <ToolbarButton
        icon={Ruler}
        label={t('map.toolbar.measure')}
        onPress={() => openSheet({type: 'measure'})}
      />
      <ToolbarButton
        isPrimary
        icon={Megaphone}
        label={t('map.toolbar.report')}
        onPress={() => navigation.navigate('ReportForm', {})}
      />
      <ToolbarButton
        icon={Route}
        label={t('map.toolbar.record')}
        onPress={() => openSheet({type: 'record'})}
      />
      <ToolbarButton
        icon={Bookmark}
        label={t('map.toolbar.myItems')}
        onPress={() => navigation.navigate('MyItems', {tab: 'places'})}
      />
    </Container>
  );
}

const Container = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  padding-right: 8px;
  padding-left: 8px;
  flex-direction: row;
  border-top-left-radius: ${radius.sheet}px;
  border-top-right-radius: ${radius.sheet}px;
  background-color: ${color.surface};
`;
