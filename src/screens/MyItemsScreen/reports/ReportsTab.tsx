import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Notice} from '@/components/Notice';
import {ScreenFooter} from '@/components/ScreenFooter';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {DeleteReportSheet} from '@/modals/DeleteReportSheet';
import {sortNewestFirst} from '@/utils/sortNewestFirst';

import {RecordList} from '../components/RecordList';
import {ReportRow} from './ReportRow';

export function ReportsTab() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {reports} = useServices();
  const records = useObservable(reports.records);
  const hasStorageError = useObservable(reports.hasStorageError);
  const [reportIdToDelete, setReportIdToDelete] = useState<string | null>(null);
  const newestFirst = useMemo(
    () => sortNewestFirst(records, report => report.createdAt),
    [records],
  );

  return (
    <>
      <RecordList
        records={newestFirst}
        unreadableCount={reports.unreadableCount}
        notice={
          hasStorageError && (
            <Notice
              tone="danger"
              icon={TriangleAlert}
              text={t('reports.list.storageError')}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={Megaphone}
            title={t('reports.list.emptyTitle')}
            description={t('reports.list.emptyDescription')}
          />
        }
        renderRecord={report => (
          <ReportRow
            report={report}
            onDelete={() => setReportIdToDelete(report.id)}
          />
        )}
      />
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
