import type {Place} from '@okolica/core/places/place';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScreenFooter} from '@/components/ScreenFooter';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {DeletePlaceSheet} from '@/modals/DeletePlaceSheet';
import {sortNewestFirst} from '@/utils/sortNewestFirst';

import {RecordList} from '../components/RecordList';
import {PlaceRow} from './PlaceRow';

export function PlacesTab() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {records, unreadableCount} = useServices().places;
  const places = useObservable(records);
  const sortedPlaces = useMemo(
    () => sortNewestFirst(places, place => place.createdAt),
    [places],
  );
  const [placeToDelete, setPlaceToDelete] = useState<Place | null>(null);

  return (
    <>
      <RecordList
        records={sortedPlaces}
        unreadableCount={unreadableCount}
        emptyState={
          <EmptyState
            icon={Star}
            title={t('places.emptyTitle')}
            description={t('places.emptyDescription')}
          />
        }
        renderRecord={place => (
          <PlaceRow place={place} onDelete={() => setPlaceToDelete(place)} />
        )}
      />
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
