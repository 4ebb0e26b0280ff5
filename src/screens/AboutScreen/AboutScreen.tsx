import {useTranslation} from 'react-i18next';

import {Screen} from '@/components/Screen';
import {ScreenBody} from '@/components/ScreenBody';

import {AppSummary} from './components/AppSummary';
import {ContactSection} from './components/ContactSection';
import {CreditsSection} from './components/CreditsSection';
import {PrivacySection} from './components/PrivacySection';

export function AboutScreen() {
  const {t} = useTranslation();

  return (
    <Screen title={t('settings.about.title')}>
      <ScreenBody>
        <AppSummary />
        <ContactSection />
        <PrivacySection />
        <CreditsSection />
      </ScreenBody>
    </Screen>
  );
}
