import {getAreaM2} from '@okolica/core/geo/area';
import {parsePlotId} from '@okolica/core/search/plotId';
import type {SearchItem} from '@okolica/core/search/searchItem';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {DetailRow} from '@/components/DetailRow';
import {useFormatters} from '@/hooks/useFormatters';

export function PlotDetails({item: {id, polygon}}: {item: SearchItem}) {
  const {t} = useTranslation();
  const {formatArea} = useFormatters();
  const sheetNumber = parsePlotId(id)?.sheetNumber;
  const areaM2 = useMemo(() => (polygon ? getAreaM2(polygon) : 0), [polygon]);

  return (
    <>
      <DetailRow label={t('search.details.plotId')} value={id} isCopyable />
      {sheetNumber ? (
        <DetailRow label={t('search.details.mapSheet')} value={sheetNumber} />
      ) : null}
      {areaM2 > 0 && (
        <DetailRow
          label={t('search.details.area')}
          value={t('search.details.approximateArea', {
            area: formatArea(areaM2),
          })}
        />
      )}
    </>
  );
}
