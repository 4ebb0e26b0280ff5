import {useIsFocused} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {Screen} from '@/components/Screen';
import {ScreenFooter} from '@/components/ScreenFooter';
import {useObservableSelector} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {DeleteReportSheet} from '@/modals/DeleteReportSheet';
import type {ScreenProps} from '@/navigation/routeParams';
import {isEditable} from '@/services/reports/report';

import {ReportActions} from './components/ReportActions';
import {ReportDetails} from './components/ReportDetails';

export function ReportDetailScreen({
  navigation,
  route,
}: ScreenProps<'ReportDetail'>) {
  const {t} = useTranslation();
  const {reports} = useServices();
  const {reportId} = route.params;
  const report = useObservableSelector(reports.records, () =>
    reports.getReport(reportId),
  );
  const isFocused = useIsFocused();
  const [isDeleting, setIsDeleting] = useState(false);

  useEffect(() => {
    // The report was deleted here, or emptied in the form.
    if (isFocused && !report) {
      navigation.goBack();
    }
  }, [isFocused, report, navigation]);

  if (!report) {
    return null;
  }

  return (
    <Screen
      title={t('reports.detail.title')}
      headerAction={
        isEditable(report) && (
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }>
      <ReportDetails report={report} />
      <ScreenFooter>
        <ReportActions report={report} />
      </ScreenFooter>
      {isDeleting && (
        <DeleteReportSheet
          reportId={reportId}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
