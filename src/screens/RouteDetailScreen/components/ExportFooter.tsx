import {MIN_KML_POINT_COUNT} from '@okolica/core/routes/kml';
import type {Route, RoutePoint} from '@okolica/core/routes/route';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ScreenFooter} from '@/components/ScreenFooter';
import {useToast} from '@/hooks/useToast';
import {usePlatform} from '@/platform/PlatformContext';
import {createKmlFile} from '@/services/routes/createKmlFile';

interface ExportFooterProps {
  route: Route;
  points: RoutePoint[];
}

export function ExportFooter({route, points}: ExportFooterProps) {
  const {t} = useTranslation();
  const {shareSheet} = usePlatform();
  const showToast = useToast();
  const canExport = points.length >= MIN_KML_POINT_COUNT;

  function handleExport() {
    shareSheet
      .shareFile(createKmlFile(route, points))
      .catch(() => showToast(t('common.shareFailed'), 'error'));
  }

  return (
    <ScreenFooter>
      {!canExport && (
        <AppText variant="caption" colorName="textMuted" isCentered>
          {t('routes.detail.tooFewPoints')}
        </AppText>
      )}
      <Button
        icon={Share2}
        label={t('routes.detail.export')}
        isDisabled={!canExport}
        onPress={handleExport}
      />
    </ScreenFooter>
  );
}
