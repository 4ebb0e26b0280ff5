import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import {useState} from 'react';
import type {FallbackProps} from 'react-error-boundary';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {KeyboardSafeArea} from '@/components/KeyboardSafeArea';
import {ScreenFooter} from '@/components/ScreenFooter';
import {createI18n} from '@/i18n/createI18n';
import {usePlatform} from '@/platform/PlatformContext';
import {createSettingsStore} from '@/services/settings/createSettingsStore';
import {NewerFormatError} from '@/storage/migrateStorage';

/** Rendered outside the state providers, which can be the cause of the error. */
export function CrashScreen({error, resetErrorBoundary}: FallbackProps) {
  const platform = usePlatform();
  const [{t}] = useState(() =>
    createI18n(createSettingsStore(platform).get().language),
  );
  const hasNewerData = error instanceof NewerFormatError;

  return (
    <KeyboardSafeArea>
      <EmptyState
        isError
        icon={Wrench}
        title={t(
          hasNewerData ? 'common.crash.newerDataTitle' : 'common.crash.title',
        )}
        description={t(
          hasNewerData
            ? 'common.crash.newerDataDescription'
            : 'common.crash.description',
        )}
      />
      <ScreenFooter>
        <Button
          icon={RotateCw}
          label={t('common.crash.restart')}
          onPress={resetErrorBoundary}
        />
      </ScreenFooter>
    </KeyboardSafeArea>
  );
}
