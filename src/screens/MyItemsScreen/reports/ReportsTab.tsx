import {FlashList} from '@shopify/flash-list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Notice} from '@/components/Notice';
import {ScreenBody} from '@/components/ScreenBody';
import {ScreenFooter} from '@/components/ScreenFooter';
import {UnreadableRecordsNotice} from '@/components/UnreadableRecordsNotice';
import {SCREEN_PADDING} from '@/constants/layout';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {DeleteReportSheet} from '@/modals/DeleteReportSheet';
import {compareByCreation} from '@/services/reports/report';

import {ReportRow} from './ReportRow';

const LIST_STYLE = {paddingHorizontal: SCREEN_PADDING};

export function ReportsTab() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {reports} = useServices();
  const records = useObservable(reports.records);
  const hasStorageError = useObservable(reports.hasStorageError);
  const [reportIdToDelete, setReportIdToDelete] = useState<string | null>(null);
  const newestFirst = useMemo(
    () => [...records].sort(compareByCreation).reverse(),
    [records],
  );

  return (
    <>
      <Notices>
        <UnreadableRecordsNotice count={reports.unreadableCount} />
        {hasStorageError && (
          <Notice
            tone="danger"
            icon={TriangleAlert}
            text={t('reports.list.storageError')}
          />
        )}
      </Notices>
      {records.length > 0 ? (
        <FlashList
          data={newestFirst}
          keyExtractor={report => report.id}
          renderItem={({item}) => (
            <ReportRow
              report={item}
              onDelete={() => setReportIdToDelete(item.id)}
            />
          )}
          contentContainerStyle={LIST_STYLE}
          // The default would keep a new report above the visible area.
          maintainVisibleContentPosition={{disabled: true}}
        />
      ) : (
        <ScreenBody>
          <EmptyState
            icon={Megaphone}
            title={t('reports.list.emptyTitle')}
            description={t('reports.list.emptyDescription')}
          />
        </ScreenBody>
      )}
      <ScreenFooter>
        <Button
          icon={Plus}
          label={t('reports.newReport')}
          onPress={() => navigation.navigate('ReportForm', {})}
        />
      </ScreenFooter>
      {reportIdToDelete !== null && (
        <DeleteReportSheet
          reportId={reportIdToDelete}
          onClose={() => setReportIdToDelete(null)}
        />
      )}
    </>
  );
}

const Notices = styled.View`
  padding: 0 ${SCREEN_PADDING}px;
  gap: 8px;
`;
