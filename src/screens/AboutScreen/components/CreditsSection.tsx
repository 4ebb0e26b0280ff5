import {useTranslation} from 'react-i18next';

import {DetailRow} from '@/components/DetailRow';
import {Section} from '@/components/Section';
import {usePlatform} from '@/platform/PlatformContext';

export function CreditsSection() {
  const {t} = useTranslation();
  const {attribution} = usePlatform().municipality;

  return (
    <Section title={t('settings.credits.title')}>
      <DetailRow label={t('settings.credits.baseMap')} value={attribution} />
      <DetailRow
        label={t('settings.credits.searchData')}
        value={t('settings.credits.searchDataSource')}
      />
      <DetailRow
        label={t('settings.credits.layers')}
        value={t('settings.credits.layersSource')}
      />
      <DetailRow label={t('settings.credits.mapEngine')} value="MapLibre" />
      <DetailRow label={t('settings.credits.icons')} value="Lucide" />
      <DetailRow label={t('settings.credits.typeface')} value="Pretendard" />
    </Section>
  );
}
