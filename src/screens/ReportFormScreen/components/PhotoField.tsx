import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Image from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import styled from 'styled-components/native';

import {ActionTiles} from '@/components/ActionTiles';
import {AppText} from '@/components/AppText';
import {FormField} from '@/components/FormField';
import {IconButton} from '@/components/IconButton';
import {Notice} from '@/components/Notice';
import {Row} from '@/components/Stack';
import {ReportPhoto} from '@/components/reports/ReportPhoto';
import {color} from '@/constants/color';
import {radius} from '@/constants/layout';
import {usePlatform} from '@/platform/PlatformContext';

import type {PhotoPicker} from '../hooks/usePhotoPicker';
import type {ReportForm} from '../hooks/useReportForm';

interface PhotoFieldProps {
  control: ReportForm['control'];
  picker: PhotoPicker;
}

export function PhotoField({
  control,
  picker: {isBusy, problem, pickPhoto},
}: PhotoFieldProps) {
  const {t} = useTranslation();
  const {openAppSettings} = usePlatform();
  const {field} = useController({control, name: 'photoFileName'});
  const settingsAction = {
    label: t('common.openSystemSettings'),
    onPress: () => void openAppSettings(),
  };

  function renderContent() {
    if (field.value) {
      return (
        <View>
          <ReportPhoto fileName={field.value} />
          <RemoveButton
            variant="floating"
            icon={Trash}
            label={t('reports.photo.remove')}
            onPress={() => field.onChange(null)}
          />
        </View>
      );
    }
    if (isBusy) {
      return (
        <Progress $gap={8} aria-live="polite">
          <ActivityIndicator aria-hidden color={color.brand} />
          <AppText variant="chip" colorName="textSecondary">
            {t('reports.photo.preparing')}
          </AppText>
        </Progress>
      );
    }
    return (
      <ActionTiles
        actions={[
          {
            label: t('reports.photo.take'),
            icon: Camera,
            onPress: () => void pickPhoto('camera'),
          },
          {
            label: t('reports.photo.choose'),
            icon: Image,
            onPress: () => void pickPhoto('library'),
          },
        ]}
      />
    );
  }

  return (
    <FormField label={t('reports.photo.label')} isOptional>
      {problem && (
        <Notice
          tone="warning"
          icon={CameraOff}
          text={t(`reports.photo.${problem}`)}
          action={problem === 'cameraDenied' ? settingsAction : undefined}
        />
      )}
      {renderContent()}
    </FormField>
  );
}

const RemoveButton = styled(IconButton)`
  position: absolute;
  top: 10px;
  right: 10px;
`;

const Progress = styled(Row)`
  min-height: 68px;
  justify-content: center;
  border-radius: ${radius.control}px;
  background-color: ${color.fill};
`;
