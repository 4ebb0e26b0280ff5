import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Notice} from '@/components/Notice';
import {useFormatters} from '@/hooks/useFormatters';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';

export function OutdatedNotice() {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const indexManifest = useObservable(useServices().search.indexManifest);

  return (
    indexManifest && (
      <Container>
        <Notice
          tone="warning"
          icon={CloudOff}
          text={t('search.outdated', {
            date: formatDate(indexManifest.downloadedAt),
          })}
        />
      </Container>
    )
  );
}

const Container = styled.View`
  padding: 4px 0;
`;
