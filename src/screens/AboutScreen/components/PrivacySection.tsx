import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {Section} from '@/components/Section';
import {Column} from '@/components/Stack';

const TOPICS = [
  {key: 'reports', icon: Megaphone, tone: 'neutral'},
  {key: 'search', icon: Search, tone: 'neutral'},
  {key: 'layers', icon: Layers, tone: 'neutral'},
  {key: 'local', icon: Lock, tone: 'success'},
] as const;

export function PrivacySection() {
  const {t} = useTranslation();

  return (
    <Section title={t('settings.privacy.title')}>
      {TOPICS.map(({key, icon, tone}) => (
        <Topic key={key} accessible>
          <IconTile icon={icon} tone={tone} />
          <Column $gap={2} $isFlexible>
            <AppText variant="rowTitle">
              {t(`settings.privacy.${key}.title`)}
            </AppText>
            <AppText variant="caption" colorName="textMuted">
              {t(`settings.privacy.${key}.description`)}
            </AppText>
          </Column>
        </Topic>
      ))}
    </Section>
  );
}

const Topic = styled.View`
  padding: 12px 0 4px;
  flex-direction: row;
  gap: 12px;
`;
