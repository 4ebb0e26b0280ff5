import {type LatLon, isInsideArea} from '@okolica/core/geo/geometry';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useLocationRequest} from '@/hooks/useLocationRequest';
import {usePlatform} from '@/platform/PlatformContext';

import {AppText} from './AppText';
import {FormField} from './FormField';
import {InlineMapFrame} from './InlineMapFrame';
import {LocationFieldMap} from './LocationFieldMap';
import {LocationFieldPicker} from './LocationFieldPicker';
import {LocationStatusNotice} from './LocationStatusNotice';
import {Notice} from './Notice';
import {Column} from './Stack';

export type PointSource = 'gps' | 'pin';

interface LocationFieldProps {
  label: string;
  value: LatLon | null;
  onChange: (point: LatLon, source: PointSource) => void;
  error?: string;
}

/** A form field for a point. If it starts empty, it fills itself from GPS where that is permitted. */
export function LocationField({
  label,
  value,
  onChange,
  error,
}: LocationFieldProps) {
  const {t} = useTranslation();
  const {boundary} = usePlatform().municipality;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const locationRequest = useLocationRequest(value === null, point =>
    onChange(point, 'gps'),
  );

  function handlePinChange(point: LatLon) {
    // A fix that arrives later must not move the user's pin.
    locationRequest.cancel();
    onChange(point, 'pin');
  }

  const mapProps = {
    label,
    value,
    onChange: handlePinChange,
    onLocate: locationRequest.start,
  };
  const notices = (
    <>
      {error === undefined && (
        <AppText variant="caption" colorName="textMuted">
          {t(`reports.locationField.${value ? 'dragHint' : 'tapHint'}`)}
        </AppText>
      )}
      {locationRequest.isPending && <LocationStatusNotice isWaiting />}
      {value && !isInsideArea(value, boundary) && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          text={t('reports.locationField.outside')}
        />
      )}
    </>
  );

  return (
    <Column $gap={8}>
      <FormField label={label} error={error}>
        <InlineMapFrame $hasError={error !== undefined}>
          {!isPickerOpen && (
            <LocationFieldMap
              {...mapProps}
              onExpand={() => setIsPickerOpen(true)}
            />
          )}
        </InlineMapFrame>
      </FormField>
      {isPickerOpen ? (
        <LocationFieldPicker
          {...mapProps}
          onClose={() => setIsPickerOpen(false)}>
          {notices}
        </LocationFieldPicker>
      ) : (
        notices
      )}
    </Column>
  );
}
