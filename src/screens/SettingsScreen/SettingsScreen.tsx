import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {ScreenBody} from '@/components/ScreenBody';
import {Section} from '@/components/Section';
import type {ScreenProps} from '@/navigation/routeParams';

import {BackgroundRecordingRow} from './components/BackgroundRecordingRow';
import {ClearCacheRow} from './components/ClearCacheRow';
import {DisplaySettings} from './components/DisplaySettings';
import {SearchIndexRow} from './components/SearchIndexRow';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();

  return (
    <Screen title={t('map.settings')}>
      <ScreenBody>
        <DisplaySettings />
        <Section title={t('common.myItems.routes')}>
          <BackgroundRecordingRow />
        </Section>
        <Section title={t('settings.storedData')}>
          <SearchIndexRow />
          <ClearCacheRow />
        </Section>
        <Section title={t('settings.information')}>
          <ListRow
            leading={<IconTile icon={Info} />}
            title={t('settings.about.title')}
            subtitle={t('settings.about.summary')}
            trailingIcon={ChevronRight}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
