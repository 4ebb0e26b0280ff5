import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Notice} from '@/components/Notice';
import {SCREEN_PADDING} from '@/constants/layout';
import {useFormatters} from '@/hooks/useFormatters';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';

export function CachedCopyNotice() {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {copy, hasFailed} = useObservable(useServices().layers.catalogue);

  if (!copy || !hasFailed) {
    return null;
  }
  return (
    <Container>
      <Notice
        tone="warning"
        icon={CloudOff}
        text={t('layers.catalogue.cachedCopy', {
          date: formatDate(copy.fetchedAt),
        })}
      />
    </Container>
  );
}

const Container = styled.View`
  padding: 8px ${SCREEN_PADDING}px 0;
`;
