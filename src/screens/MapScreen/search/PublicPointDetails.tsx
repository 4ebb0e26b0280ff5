import type {SearchItem} from '@okolica/core/search/searchItem';
import {useTranslation} from 'react-i18next';

import {DetailRow} from '@/components/DetailRow';
import {useOpenUrl} from '@/hooks/useOpenUrl';

import {getPhoneLinks, getWebsiteLink} from './contactLinks';

export function PublicPointDetails({item}: {item: SearchItem}) {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const {address, openingHours, phone = '', website} = item;
  const websiteLink = website ? getWebsiteLink(website) : null;

  return (
    <>
      {address ? (
        <DetailRow label={t('search.details.address')} value={address} />
      ) : null}
      {openingHours ? (
        <DetailRow
          label={t('search.details.openingHours')}
          value={splitOpeningHours(openingHours)}
        />
      ) : null}
      {getPhoneLinks(phone).map(({text, url}) => (
        <DetailRow
          key={text}
          label={t('search.details.phone')}
          value={text}
          onPress={() => openUrl(url)}
        />
      ))}
      {websiteLink && (
        <DetailRow
          label={t('search.details.website')}
          value={websiteLink.text}
          onPress={() => openUrl(websiteLink.url)}
        />
      )}
    </>
  );
}

/** Starts a new line where a day follows an hour. */
function splitOpeningHours(openingHours: string): string {
  return openingHours.replace(/(\d)[,;]\s*(?=[^\d\s])/g, '$1\n');
}
