import {FlashList} from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScreenBody} from '@/components/ScreenBody';
import {ScreenFooter} from '@/components/ScreenFooter';
import {UnreadableRecordsNotice} from '@/components/UnreadableRecordsNotice';
import {SCREEN_PADDING} from '@/constants/layout';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {DeletePlaceSheet} from '@/modals/DeletePlaceSheet';
import type {Place} from '@okolica/core/places/place';

import {PlaceRow} from './PlaceRow';

const CONTENT_STYLE = {paddingHorizontal: SCREEN_PADDING};

function sortNewestFirst(places: Place[]): Place[] {
  return [...places].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

export function PlacesTab() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {records, unreadableCount} = useServices().places;
  const places = useObservable(records);
  const sortedPlaces = useMemo(() => sortNewestFirst(places), [places]);
  const [placeToDelete, setPlaceToDelete] = useState<Place | null>(null);
  const unreadableNotice = <UnreadableRecordsNotice count={unreadableCount} />;

  return (
    <>
      {places.length === 0 ? (
        <ScreenBody>
          {unreadableNotice}
          <EmptyState
            icon={Star}
            title={t('places.emptyTitle')}
            description={t('places.emptyDescription')}
          />
        </ScreenBody>
      ) : (
        <FlashList
          data={sortedPlaces}
          keyExtractor={place => place.id}
          contentContainerStyle={CONTENT_STYLE}
          // Otherwise a new place is inserted above the visible rows.
          maintainVisibleContentPosition={{disabled: true}}
          ListHeaderComponent={unreadableNotice}
          renderItem={({item}) => (
            <PlaceRow place={item} onDelete={() => setPlaceToDelete(item)} />
          )}
        />
      )}
      <ScreenFooter>
        <Button
          icon={Plus}
          label={t('point.recommend')}
          onPress={() => navigation.navigate('PlaceForm', {})}
        />
      </ScreenFooter>
      {placeToDelete && (
        <DeletePlaceSheet
          place={placeToDelete}
          onClose={() => setPlaceToDelete(null)}
        />
      )}
    </>
  );
}
