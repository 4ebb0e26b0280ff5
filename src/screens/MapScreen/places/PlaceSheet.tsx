import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {CoordinatesRow} from '@/components/CoordinatesRow';
import {MeasurementRows} from '@/components/MeasurementRows';
import {RatingStars} from '@/components/RatingStars';
import {Column} from '@/components/Stack';
import {PLACE_ICONS} from '@/constants/placeIcons';
import {useFormatters} from '@/hooks/useFormatters';
import {useMapActions} from '@/hooks/useMapActions';
import {usePlace} from '@/hooks/usePlace';

import {MapSheet} from '../components/MapSheet';
import {SheetHeader} from '../components/SheetHeader';
import {PlaceActions} from './PlaceActions';

export function PlaceSheet({placeId}: {placeId: string}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {closeSheet} = useMapActions();
  const place = usePlace(placeId);
  const isDeleted = place === undefined;

  useEffect(() => {
    if (isDeleted) {
      closeSheet();
    }
  }, [isDeleted, closeSheet]);

  if (isDeleted) {
    return null;
  }
  return (
    <MapSheet
      header={
        <SheetHeader
          badge={
            <>
              <Badge
                tone="place"
                icon={PLACE_ICONS[place.category]}
                label={t(`places.categories.${place.category}`)}
              />
              {place.rating !== null && <RatingStars rating={place.rating} />}
            </>
          }
          title={place.name}
          subtitle={t('places.createdAt', {date: formatDate(place.createdAt)})}
          onClose={closeSheet}
        />
      }
      footer={<PlaceActions place={place} />}
      onClose={closeSheet}>
      {place.note !== '' && (
        <AppText variant="bodySmall" colorName="textSecondary">
          {place.note}
        </AppText>
      )}
      <Column>
        {place.geometry && <MeasurementRows geometry={place.geometry} />}
        <CoordinatesRow point={place} />
      </Column>
    </MapSheet>
  );
}
