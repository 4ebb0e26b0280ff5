import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Column} from '@/components/Stack';
import {Touchable} from '@/components/Touchable';
import {MIN_TOUCH_SIZE} from '@/constants/layout';
import {useOpenUrl} from '@/hooks/useOpenUrl';
import {usePlatform} from '@/platform/PlatformContext';

export function FormNotes() {
  const {t} = useTranslation();
  const {privacyPolicyUrl} = usePlatform().municipality;
  const openUrl = useOpenUrl();

  return (
    <Column>
      <AppText variant="caption" colorName="textSecondary">
        {t('reports.form.emergency')}
      </AppText>
      <Link role="link" onPress={() => openUrl(privacyPolicyUrl)}>
        <AppText variant="captionStrong" colorName="brand">
          {t('reports.form.privacyPolicy')}
        </AppText>
      </Link>
    </Column>
  );
}

const Link = styled(Touchable)`
  min-height: ${MIN_TOUCH_SIZE}px;
  margin: -8px 0 -14px;
  align-self: flex-start;
  justify-content: center;
`;
