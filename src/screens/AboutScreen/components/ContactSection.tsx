import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {Column} from '@/components/Stack';
import {useOpenUrl} from '@/hooks/useOpenUrl';
import {usePlatform} from '@/platform/PlatformContext';

export function ContactSection() {
  const {t} = useTranslation();
  const {contactEmail, privacyPolicyUrl} = usePlatform().municipality;
  const openUrl = useOpenUrl();

  return (
    <Column>
      <ListRow
        leading={<IconTile icon={Mail} />}
        title={t('settings.about.contact')}
        subtitle={contactEmail}
        trailingIcon={ArrowUpRight}
        onPress={() => openUrl(`mailto:${contactEmail}`)}
      />
      <ListRow
        leading={<IconTile icon={ShieldCheck} />}
        title={t('settings.about.privacyPolicy')}
        subtitle={new URL(privacyPolicyUrl).hostname}
        trailingIcon={ArrowUpRight}
        onPress={() => openUrl(privacyPolicyUrl)}
      />
    </Column>
  );
}
