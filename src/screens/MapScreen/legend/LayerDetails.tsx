import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {useTranslation} from 'react-i18next';

import {DetailRow} from '@/components/DetailRow';
import {Column} from '@/components/Stack';

import {useScaleRangeText} from './useScaleRangeText';

export function LayerDetails({layer}: {layer: WmsLayer}) {
  const {t} = useTranslation();
  const scaleRangeText = useScaleRangeText(layer);

  return (
    <Column>
      <DetailRow
        label={t('layers.legend.source')}
        value={layer.attribution ?? new URL(layer.url).hostname}
      />
      <DetailRow label={t('layers.legend.scaleRange')} value={scaleRangeText} />
    </Column>
  );
}
