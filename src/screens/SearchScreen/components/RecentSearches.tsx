import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {EmptyState} from '@/components/EmptyState';
import {IconButton} from '@/components/IconButton';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {ScreenBody} from '@/components/ScreenBody';
import {Column} from '@/components/Stack';

import {useRecentSearches} from '../hooks/useRecentSearches';

export function RecentSearches({onSelect}: {onSelect: (text: string) => void}) {
  const {t} = useTranslation();
  const {recentSearches, removeSearch} = useRecentSearches();

  if (recentSearches.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          icon={Search}
          title={t('search.intro.title')}
          description={t('search.intro.description')}
        />
      </ScreenBody>
    );
  }

  return (
    <ScreenBody keyboardDismissMode="on-drag">
      <Column>
        <Heading role="heading" variant="label" colorName="textMuted">
          {t('search.recent.title')}
        </Heading>
        {recentSearches.map(text => (
          <ListRow
            key={text}
            leading={<IconTile icon={Clock} tone="neutral" size={32} />}
            title={<AppText>{text}</AppText>}
            trailing={
              <RemoveButton
                icon={X}
                label={t('search.recent.remove', {text})}
                colorName="textMuted"
                onPress={() => removeSearch(text)}
              />
            }
            onPress={() => onSelect(text)}
          />
        ))}
      </Column>
    </ScreenBody>
  );
}

const Heading = styled(AppText)`
  padding: 12px 0 4px;
`;

const RemoveButton = styled(IconButton)`
  margin-right: -10px;
`;
