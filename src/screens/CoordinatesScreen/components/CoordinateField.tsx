import {
  type CoordinateError,
  type CoordinateInput,
  coordinateErrorSchema,
} from '@okolica/core/coordinates/coordinateInput';
import type {CoordinatePair} from '@okolica/core/coordinates/coordinatePair';
import type {Axis} from '@okolica/core/coordinates/parseCoordinate';
import {parseCoordinatePair} from '@okolica/core/coordinates/parseCoordinatePair';
import type {LatLon} from '@okolica/core/geo/geometry';
import {type Control, useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {TextField} from '@/components/TextField';

/** The number pads of iOS and the decimal pad of Android have no minus sign. */
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A half-typed value has these errors, so they show only after the field is left or the form is submitted. */
const DEFERRED_ERRORS: CoordinateError[] = [
  'required',
  'notANumber',
  'cs92Range',
];

/** React Native has no paste event, so a change of more than one character counts as a paste. */
function isKeystroke(oldText: string, newText: string): boolean {
  const [shorter, longer] =
    oldText.length < newText.length ? [oldText, newText] : [newText, oldText];
  return (
    longer.length === shorter.length + 1 &&
    Array.from(longer).some(
      (_, index) =>
        longer.slice(0, index) + longer.slice(index + 1) === shorter,
    )
  );
}

interface CoordinateFieldProps {
  axis: Axis;
  control: Control<CoordinateInput, unknown, LatLon>;
  onPastePair: (pair: CoordinatePair) => void;
  onSubmit: () => void;
}

export function CoordinateField({
  axis,
  control,
  onPastePair,
  onSubmit,
}: CoordinateFieldProps) {
  const {t} = useTranslation();
  const format = useWatch({control, name: 'format'});
  const {field, fieldState, formState} = useController({control, name: axis});
  const error = coordinateErrorSchema.safeParse(fieldState.error?.message).data;
  const isErrorVisible =
    error !== undefined &&
    (fieldState.isTouched ||
      formState.isSubmitted ||
      !DEFERRED_ERRORS.includes(error));

  function handleChangeText(text: string) {
    const pair = isKeystroke(field.value, text)
      ? null
      : parseCoordinatePair(text);
    if (pair) {
      onPastePair(pair);
    } else {
      field.onChange(text);
    }
  }

  return (
    <TextField
      ref={field.ref}
      label={t(`coordinates.formats.${format}.${axis}`)}
      placeholder={t(`coordinates.formats.${format}.${axis}Example`)}
      autoCorrect={false}
      keyboardType={KEYBOARD_TYPE}
      enterKeyHint={axis === 'north' ? 'next' : 'go'}
      submitBehavior="submit"
      error={isErrorVisible ? t(`coordinates.errors.${error}`) : undefined}
      value={field.value}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      onSubmitEditing={onSubmit}
    />
  );
}
