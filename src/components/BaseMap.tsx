import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {buildMapStyle} from '@/map/style/buildMapStyle';
import type {MapViewProps} from '@/platform/MapView';
import {usePlatform} from '@/platform/PlatformContext';

interface BaseMapProps extends Omit<
  MapViewProps,
  'mapStyle' | 'accessibilityLabel'
> {
  /** Defaults to the label of the home map. */
  accessibilityLabel?: string;
}

/** The platform's map with the bundled base map and the boundary. Fills its parent. */
export function BaseMap({accessibilityLabel, ...mapProps}: BaseMapProps) {
  const {t} = useTranslation();
  const {MapView, municipality} = usePlatform();
  const mapStyle = useMemo(
    () => buildMapStyle(municipality.boundary),
    [municipality],
  );

  return (
    <MapView
      mapStyle={mapStyle}
      accessibilityLabel={
        accessibilityLabel ?? t('map.label', {name: municipality.name})
      }
      {...mapProps}
    />
  );
}
