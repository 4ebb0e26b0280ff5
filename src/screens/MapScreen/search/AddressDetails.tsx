import type {SearchItem} from '@okolica/core/search/searchItem';
import {useTranslation} from 'react-i18next';

import {DetailRow} from '@/components/DetailRow';

import {PlotLinkRow} from './PlotLinkRow';

export function AddressDetails({item}: {item: SearchItem}) {
  const {t} = useTranslation();
  const postalLine = [item.postcode, item.locality].filter(Boolean).join(' ');

  return (
    <>
      {postalLine ? (
        <DetailRow label={t('search.details.locality')} value={postalLine} />
      ) : null}
      {item.plotId ? <PlotLinkRow key={item.id} plotId={item.plotId} /> : null}
    </>
  );
}
