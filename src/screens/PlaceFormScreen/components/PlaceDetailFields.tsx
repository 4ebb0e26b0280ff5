import {
  MAX_PLACE_NAME_LENGTH,
  MAX_PLACE_NOTE_LENGTH,
  PLACE_CATEGORIES,
  type PlaceInput,
} from '@okolica/core/places/place';
import {type Control, useController, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {OptionGroup} from '@/components/OptionGroup';
import {TextField} from '@/components/TextField';
import {PLACE_ICONS} from '@/constants/placeIcons';

import {RatingField} from './RatingField';

export function PlaceDetailFields({control}: {control: Control<PlaceInput>}) {
  const {t} = useTranslation();
  const {errors} = useFormState({control});
  const {field: name} = useController({control, name: 'name'});
  const {field: category} = useController({control, name: 'category'});
  const {field: rating} = useController({control, name: 'rating'});
  const {field: note} = useController({control, name: 'note'});
  const nameError =
    errors.name?.type === 'too_big'
      ? t('places.form.tooLong', {maxLength: MAX_PLACE_NAME_LENGTH})
      : t('places.form.nameRequired');

  return (
    <>
      <TextField
        ref={name.ref}
        label={t('places.form.name')}
        placeholder={t('places.form.namePlaceholder')}
        counter={`${name.value.length}/${MAX_PLACE_NAME_LENGTH}`}
        enterKeyHint="done"
        error={errors.name && nameError}
        value={name.value}
        onChangeText={name.onChange}
      />
      <OptionGroup
        label={t('places.form.category')}
        options={PLACE_CATEGORIES.map(value => ({
          value,
          label: t(`places.categories.${value}`),
          icon: PLACE_ICONS[value],
        }))}
        error={errors.category && t('places.form.categoryRequired')}
        value={category.value}
        onChange={category.onChange}
      />
      <RatingField value={rating.value} onChange={rating.onChange} />
      <TextField
        ref={note.ref}
        label={t('places.form.note')}
        placeholder={t('places.form.notePlaceholder')}
        counter={`${note.value.length}/${MAX_PLACE_NOTE_LENGTH}`}
        isOptional
        multiline
        error={
          errors.note &&
          t('places.form.tooLong', {maxLength: MAX_PLACE_NOTE_LENGTH})
        }
        value={note.value}
        onChangeText={note.onChange}
      />
    </>
  );
}
