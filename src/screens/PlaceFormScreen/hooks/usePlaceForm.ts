import {zodResolver} from '@hookform/resolvers/zod';
import type {LatLon} from '@okolica/core/geo/geometry';
import {
  type Place,
  type PlaceInput,
  placeInputSchema,
} from '@okolica/core/places/place';
import {useState} from 'react';
import {type DefaultValues, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import type {PointSource} from '@/components/LocationField';
import {useMapActions} from '@/hooks/useMapActions';
import {useServices} from '@/hooks/useServices';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {useToast} from '@/hooks/useToast';
import {getPlaceTarget} from '@/map/placeShapes';
import type {StackParamList} from '@/navigation/routeParams';

import {useExitGuard} from './useExitGuard';

type PlaceFormParams = StackParamList['PlaceForm'];

function getDefaultValues(
  place: Place | undefined,
  params: PlaceFormParams,
): DefaultValues<PlaceInput> {
  return {
    name: place?.name ?? '',
    category: place?.category,
    rating: place?.rating ?? null,
    note: place?.note ?? '',
    location: place ? {lat: place.lat, lon: place.lon} : params.point,
    geometry: place?.geometry ?? params.geometry ?? null,
  };
}

export function usePlaceForm(params: PlaceFormParams) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {places} = useServices();
  const {showOnMap} = useMapActions();
  const runStorageWrite = useStorageWrite();
  const showToast = useToast();
  // One id for the life of the form, so that a double tap on Save creates one place.
  const [placeId] = useState(() => params.placeId ?? createUuid());
  const form = useForm<PlaceInput>({
    resolver: zodResolver(placeInputSchema),
    defaultValues: getDefaultValues(places.getPlace(placeId), params),
    mode: 'onChange',
  });
  const exitGuard = useExitGuard(form.formState.isDirty);

  function changeLocation(point: LatLon, source: PointSource) {
    if (source === 'pin' || form.getValues('location')) {
      form.setValue('location', point, {
        shouldDirty: true,
        shouldValidate: true,
      });
    } else {
      // GPS fills an empty location without the user, so that does not count as a change.
      form.resetField('location', {defaultValue: point});
    }
  }

  function saveAndExit(input: PlaceInput) {
    if (!runStorageWrite(() => places.savePlace(placeId, input))) {
      return;
    }
    showToast(t('places.saved'));
    exitGuard.allowExit();

    const isOpenedFromList = navigation
      .getState()
      .routes.some(route => route.name === 'MyItems');
    if (isOpenedFromList) {
      navigation.popTo('MyItems', {tab: 'places'});
    } else {
      showOnMap(
        {type: 'place', placeId},
        getPlaceTarget({...input.location, geometry: input.geometry}),
      );
    }
  }

  return {form, exitGuard, changeLocation, saveAndExit};
}
