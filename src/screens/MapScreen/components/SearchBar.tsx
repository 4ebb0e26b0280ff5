import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {Column} from '@/components/Stack';
import {Touchable} from '@/components/Touchable';
import {color} from '@/constants/color';
import {floatingShadow, radius} from '@/constants/layout';
import {COMPACT_FONT_SCALE} from '@/constants/typography';
import {useStackNavigation} from '@/hooks/useStackNavigation';

export function SearchBar() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Container>
      <SearchButton
        style={floatingShadow}
        onPress={() => navigation.navigate('Search')}>
        <Search size={20} color={color.brand} />
        <Column $isFlexible>
          <AppText
            colorName="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            numberOfLines={1}>
            {t('map.search')}
          </AppText>
        </Column>
      </SearchButton>
      <IconButton
        variant="floating"
        icon={Settings}
        label={t('map.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Container>
  );
}

const Container = styled.View`
  margin-bottom: 6px;
  align-self: stretch;
  flex-direction: row;
  gap: 8px;
`;

const SearchButton = styled(Touchable)`
  padding: 0 12px 0 16px;
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 10px;
  border-radius: ${radius.pill}px;
  background-color: ${color.surface};
`;
