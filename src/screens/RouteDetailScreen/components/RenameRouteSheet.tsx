import {zodResolver} from '@hookform/resolvers/zod';
import {
  MAX_ROUTE_NAME_LENGTH,
  type Route,
  routeSchema,
} from '@okolica/core/routes/route';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {TextField} from '@/components/TextField';
import {useServices} from '@/hooks/useServices';
import {useToast} from '@/hooks/useToast';
import {ModalSheet} from '@/modals/ModalSheet';

const formSchema = routeSchema.pick({name: true});

interface RenameRouteSheetProps {
  route: Route;
  onClose: () => void;
}

export function RenameRouteSheet({route, onClose}: RenameRouteSheetProps) {
  const {t} = useTranslation();
  const {store} = useServices().routes;
  const showToast = useToast();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(formSchema, {
      error: () => t('routes.rename.invalid', {limit: MAX_ROUTE_NAME_LENGTH}),
    }),
    defaultValues: {name: route.name},
  });
  const {field, fieldState} = useController({control, name: 'name'});

  const submitForm = handleSubmit(({name}) => {
    try {
      store.saveRecord({...route, name});
    } catch {
      // A toast would be hidden under this sheet.
      setError('name', {message: t('common.storageWriteFailed')});
      return;
    }
    onClose();
    showToast(t('routes.rename.done'));
  });

  return (
    <ModalSheet
      label={t('routes.rename.title')}
      // A tap beside the sheet must not discard a typed name.
      onClose={fieldState.isDirty ? () => Keyboard.dismiss() : onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onClose}
          />
          <Button label={t('common.save')} onPress={() => void submitForm()} />
        </ButtonRow>
      }>
      <AppText role="heading" variant="title">
        {t('routes.rename.title')}
      </AppText>
      <TextField
        ref={field.ref}
        label={t('routes.rename.label')}
        counter={`${field.value.length}/${MAX_ROUTE_NAME_LENGTH}`}
        error={fieldState.error?.message}
        value={field.value}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
    </ModalSheet>
  );
}
