import {useEffect, useState} from 'react';
import {Controller, type FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {Button} from '@/components/Button';
import {LocationField} from '@/components/LocationField';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {ScreenBody} from '@/components/ScreenBody';
import {ScreenFooter} from '@/components/ScreenFooter';
import {useFormScrollView} from '@/hooks/useFormScrollView';
import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {useToast} from '@/hooks/useToast';
import type {ScreenProps} from '@/navigation/routeParams';
import type {
  CompleteReportContent,
  ReportContent,
} from '@/services/reports/report';

import {CategoryField} from './components/CategoryField';
import {DescriptionField} from './components/DescriptionField';
import {DraftExitGuard} from './components/DraftExitGuard';
import {EmergencyNote} from './components/EmergencyNote';
import {PhotoField} from './components/PhotoField';
import {PrivacyPolicyLink} from './components/PrivacyPolicyLink';
import {useDraftAutosave} from './hooks/useDraftAutosave';
import {usePhotoPicker} from './hooks/usePhotoPicker';
import {useReportForm} from './hooks/useReportForm';

export function ReportFormScreen({
  navigation,
  route: {params},
}: ScreenProps<'ReportForm'>) {
  const {t} = useTranslation();
  const {reports} = useServices();
  const runStorageWrite = useStorageWrite();
  const showToast = useToast();
  const bodyRef = useFormScrollView();
  const [reportId] = useState(() => params.reportId ?? createUuid());
  const [isQueued, setIsQueued] = useState(false);
  const form = useReportForm(reports.getReport(reportId), params.point);
  const autosave = useDraftAutosave(reportId, form);
  const photoPicker = usePhotoPicker({
    // Android may kill the app behind the camera, so meanwhile even a lone pin is kept.
    onActiveChange(isActive) {
      if (reports.getReport(reportId)?.status !== 'Failed') {
        autosave.syncDraft({keepsEmptyDraft: isActive});
      }
    },
    onPhotoStored: fileName => form.setValue('photoFileName', fileName),
  });

  // In an effect, so that DraftExitGuard is unmounted first.
  useEffect(() => {
    if (isQueued) {
      navigation.popTo('MyItems', {tab: 'reports'});
    }
  }, [isQueued, navigation]);

  function submitReport(content: CompleteReportContent) {
    if (runStorageWrite(() => reports.submitReport(reportId, content))) {
      showToast(t('reports.form.submitted'));
      setIsQueued(true);
    }
  }

  function scrollToFirstError(errors: FieldErrors<ReportContent>) {
    if (errors.location || errors.category) {
      Keyboard.dismiss();
      bodyRef.current?.scrollTo({y: 0});
    } else {
      form.setFocus('description');
    }
  }

  return (
    <Screen
      title={t(
        params.reportId ? 'reports.form.editTitle' : 'reports.newReport',
      )}>
      <ScreenBody ref={bodyRef}>
        <EmergencyNote />
        <Controller
          control={form.control}
          name="location"
          render={({field, fieldState}) => (
            <LocationField
              label={t('reports.form.location')}
              value={field.value}
              onChange={point => field.onChange(point)}
              error={fieldState.error && t('reports.form.locationRequired')}
            />
          )}
        />
        <CategoryField control={form.control} />
        <DescriptionField control={form.control} />
        <PhotoField control={form.control} picker={photoPicker} />
        <PrivacyPolicyLink />
      </ScreenBody>
      <ScreenFooter>
        {autosave.draftState === 'unsaved' && (
          <Notice tone="danger" text={t('common.storageWriteFailed')} />
        )}
        <Button
          label={t('reports.form.submit')}
          isDisabled={photoPicker.isBusy}
          onPress={() =>
            void form.handleSubmit(submitReport, scrollToFirstError)()
          }
        />
      </ScreenFooter>
      {!isQueued && <DraftExitGuard {...autosave} />}
    </Screen>
  );
}
