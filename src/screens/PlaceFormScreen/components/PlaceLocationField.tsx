import type {LatLon} from '@okolica/core/geo/geometry';
import type {PlaceInput} from '@okolica/core/places/place';
import {type Control, useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormField} from '@/components/FormField';
import {LocationField, type PointSource} from '@/components/LocationField';
import {MeasurementRows} from '@/components/MeasurementRows';

import {GeometryPreview} from './GeometryPreview';

interface PlaceLocationFieldProps {
  control: Control<PlaceInput>;
  onChange: (point: LatLon, source: PointSource) => void;
}

/** A movable pin, or the measurement that fixes the location. */
export function PlaceLocationField({
  control,
  onChange,
}: PlaceLocationFieldProps) {
  const {t} = useTranslation();
  const geometry = useWatch({control, name: 'geometry'});
  const {field, fieldState} = useController({control, name: 'location'});

  return geometry ? (
    <FormField label={t('places.form.measurement')}>
      <GeometryPreview geometry={geometry} />
      <MeasurementRows geometry={geometry} />
    </FormField>
  ) : (
    <LocationField
      label={t('places.form.location')}
      error={fieldState.error && t('places.form.locationRequired')}
      value={field.value ?? null}
      onChange={onChange}
    />
  );
}
