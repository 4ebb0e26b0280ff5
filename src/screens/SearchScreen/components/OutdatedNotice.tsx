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
  const indexCopy = useObservable(useServices().search.indexCopy);

  return (
    indexCopy && (
      <Container>
        <Notice
          tone="warning"
          icon={CloudOff}
          text={t('search.outdated', {
            date: formatDate(indexCopy.downloadedAt),
          })}
        />
      </Container>
    )
  );
}

const Container = styled.View`
  padding: 4px 0;
`;
