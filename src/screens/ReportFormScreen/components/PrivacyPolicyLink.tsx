import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Touchable} from '@/components/Touchable';
import {MIN_TOUCH_SIZE} from '@/constants/layout';
import {useOpenUrl} from '@/hooks/useOpenUrl';
import {usePlatform} from '@/platform/PlatformContext';

export function PrivacyPolicyLink() {
  const {t} = useTranslation();
  const {privacyPolicyUrl} = usePlatform().municipality;
  const openUrl = useOpenUrl();

  return (
    <Link role="link" onPress={() => openUrl(privacyPolicyUrl)}>
      <AppText variant="captionStrong" colorName="brand">
        {t('reports.form.privacyPolicy')}
      </AppText>
    </Link>
  );
}

const Link = styled(Touchable)`
  min-height: ${MIN_TOUCH_SIZE}px;
  margin: -12px 0;
  align-self: center;
  justify-content: center;
`;
