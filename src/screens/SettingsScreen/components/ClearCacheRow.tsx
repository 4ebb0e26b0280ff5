import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eraser from 'lucide-react-native/icons/eraser';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {useFormatters} from '@/hooks/useFormatters';
import {useToast} from '@/hooks/useToast';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

import {useCache} from '../hooks/useCache';

export function ClearCacheRow() {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  const showToast = useToast();
  const {sizeBytes, clearCache} = useCache();
  const [isConfirming, setIsConfirming] = useState(false);
  const size = sizeBytes === undefined ? '…' : formatBytes(sizeBytes);

  function handleConfirm() {
    setIsConfirming(false);
    clearCache().then(
      () => showToast(t('settings.cache.cleared')),
      () => showToast(t('settings.cache.clearFailed'), 'error'),
    );
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Eraser} />}
        title={t('settings.cache.title')}
        subtitle={t('settings.cache.size', {size})}
        trailingIcon={ChevronRight}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon={Eraser}
          title={t('settings.cache.confirmTitle')}
          description={t('settings.cache.confirmDescription')}
          confirmLabel={t('settings.cache.clear')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
