import {zodResolver} from '@hookform/resolvers/zod';
import {
  type CoordinateInput,
  convertInput,
  coordinateInputSchema,
  formatInput,
} from '@okolica/core/coordinates/coordinateInput';
import type {
  CoordinateFormat,
  CoordinatePair,
} from '@okolica/core/coordinates/coordinatePair';
import {parseCoordinatePair} from '@okolica/core/coordinates/parseCoordinatePair';
import type {LatLon} from '@okolica/core/geo/geometry';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {useSetting} from '@/hooks/useSetting';

interface FormatChange {
  source: CoordinateInput;
  result: CoordinateInput;
}

function createEmptyInput(format: CoordinateFormat): CoordinateInput {
  return {format, north: '', east: ''};
}

function isEmptyInput({north, east}: CoordinateInput): boolean {
  return north === '' && east === '';
}

export function useCoordinateForm(onSubmit: (point: LatLon) => void) {
  const preferredFormat = useSetting('coordFormat');
  const form = useForm<CoordinateInput, unknown, LatLon>({
    resolver: zodResolver(coordinateInputSchema),
    defaultValues: createEmptyInput(preferredFormat),
    mode: 'onChange',
  });
  const input = form.watch();
  const [lastChange, setLastChange] = useState<FormatChange | null>(null);
  // Until the next edit, switching back restores the typed text instead of converting it twice.
  const restorableInput =
    lastChange?.result.north === input.north &&
    lastChange.result.east === input.east
      ? lastChange.source
      : null;

  function replaceInput(newInput: CoordinateInput) {
    form.reset(newInput);
    if (!isEmptyInput(newInput)) {
      void form.trigger();
    }
  }

  function fillPair(pair: CoordinatePair) {
    replaceInput(formatInput(pair));
  }

  function changeFormat(format: CoordinateFormat) {
    if (format !== input.format) {
      const result =
        restorableInput ??
        convertInput(input, format) ??
        createEmptyInput(format);
      setLastChange({source: {...input}, result});
      replaceInput(result);
    }
  }

  function submitInput() {
    const typedPair = input.east === '' && parseCoordinatePair(input.north);
    if (typedPair) {
      fillPair(typedPair);
    }
    void form.handleSubmit(onSubmit)();
  }

  return {
    control: form.control,
    setFocus: form.setFocus,
    input,
    hasUnconvertedInput:
      restorableInput !== null &&
      !isEmptyInput(restorableInput) &&
      isEmptyInput(input),
    replaceInput,
    fillPair,
    changeFormat,
    submitInput,
  };
}
