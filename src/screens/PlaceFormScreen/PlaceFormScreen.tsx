import type {PlaceInput} from '@okolica/core/places/place';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import type {FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Screen} from '@/components/Screen';
import {ScreenBody} from '@/components/ScreenBody';
import {ScreenFooter} from '@/components/ScreenFooter';
import {useFormScrollView} from '@/hooks/useFormScrollView';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {ScreenProps} from '@/navigation/routeParams';

import {PlaceDetailFields} from './components/PlaceDetailFields';
import {PlaceLocationField} from './components/PlaceLocationField';
import {usePlaceForm} from './hooks/usePlaceForm';

export function PlaceFormScreen({route}: ScreenProps<'PlaceForm'>) {
  const {t} = useTranslation();
  const {form, exitGuard, changeLocation, saveAndExit} = usePlaceForm(
    route.params,
  );
  const scrollViewRef = useFormScrollView();

  function scrollToFirstError(errors: FieldErrors<PlaceInput>) {
    if (errors.name || errors.category) {
      scrollViewRef.current?.scrollTo({y: 0});
    } else if (errors.location) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  const submitForm = form.handleSubmit(saveAndExit, scrollToFirstError);

  return (
    <Screen
      title={t(
        route.params.placeId ? 'places.form.editTitle' : 'point.recommend',
      )}>
      <ScreenBody ref={scrollViewRef}>
        <PlaceDetailFields control={form.control} />
        <PlaceLocationField control={form.control} onChange={changeLocation} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('places.form.save')}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
      {exitGuard.isConfirming && (
        <ConfirmSheet
          icon={PencilOff}
          tone="danger"
          title={t('places.form.discardTitle')}
          description={t('places.form.discardDescription')}
          confirmLabel={t('places.form.discard')}
          cancelLabel={t('places.form.keepEditing')}
          onConfirm={exitGuard.confirmExit}
          onCancel={exitGuard.cancelExit}
        />
      )}
    </Screen>
  );
}
