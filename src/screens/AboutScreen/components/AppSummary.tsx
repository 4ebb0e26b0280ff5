import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Illustration} from '@/components/Illustration';
import {Column} from '@/components/Stack';
import {usePlatform} from '@/platform/PlatformContext';

export function AppSummary() {
  const {t} = useTranslation();
  const {appVersion, municipality} = usePlatform();

  return (
    <Column $gap={4}>
      <Illustration />
      <AppText variant="title" isCentered>
        Okolica
      </AppText>
      <AppText variant="bodySmall" colorName="textMuted" isCentered>
        {t('settings.about.version', {
          name: municipality.name,
          version: appVersion,
        })}
      </AppText>
    </Column>
  );
}
