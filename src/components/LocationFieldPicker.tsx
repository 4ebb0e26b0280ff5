import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal} from 'react-native';

import {Button} from './Button';
import {LocationFieldMap, type LocationFieldMapProps} from './LocationFieldMap';
import {Screen} from './Screen';
import {ScreenFooter} from './ScreenFooter';

interface LocationFieldPickerProps extends LocationFieldMapProps {
  onClose: () => void;
}

/** The map of a `LocationField` on the whole screen. `children` go above the button. */
export function LocationFieldPicker({
  onClose,
  children,
  ...mapProps
}: PropsWithChildren<LocationFieldPickerProps>) {
  const {t} = useTranslation();
  const title = t('reports.locationField.pickerTitle');

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <Screen title={title} onBack={onClose}>
        <LocationFieldMap {...mapProps} />
        <ScreenFooter>
          {children}
          <Button
            label={t('reports.locationField.done')}
            isDisabled={mapProps.value === null}
            onPress={onClose}
          />
        </ScreenFooter>
      </Screen>
    </Modal>
  );
}
