import {getBounds} from '@okolica/core/geo/bounds';
import type {LatLon} from '@okolica/core/geo/geometry';
import {useStore} from 'jotai';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {viewportAtom} from '@/atoms/mapAtoms';
import {color} from '@/constants/color';
import type {CameraTarget} from '@/platform/MapView';
import {usePlatform} from '@/platform/PlatformContext';

import {BaseMap} from './BaseMap';
import {IconButton} from './IconButton';
import {PIN_CAMERA_PADDING} from './InlineMapFrame';
import {MapAttributionCorner} from './MapAttributionCorner';
import {Pin} from './Pin';

/** Single buildings can be told apart from this zoom on. */
const MIN_PIN_ZOOM = 16;

export interface LocationFieldMapProps {
  label: string;
  value: LatLon | null;
  onChange: (point: LatLon) => void;
  onLocate: () => void;
  onExpand?: () => void;
}

/** Fills its parent. Without a pin it shows the same area as the home map. */
export function LocationFieldMap({
  label,
  value,
  onChange,
  onLocate,
  onExpand,
}: LocationFieldMapProps) {
  const {t} = useTranslation();
  const {boundary} = usePlatform().municipality;
  const store = useStore();
  const zoomRef = useRef(MIN_PIN_ZOOM);
  // A form hands over a new `value` object whenever another field changes.
  const {lat, lon} = value ?? {};

  const camera = useMemo(() => {
    function getTarget(): CameraTarget {
      if (lat !== undefined && lon !== undefined) {
        return {
          center: {lat, lon},
          zoom: Math.max(zoomRef.current, MIN_PIN_ZOOM),
        };
      }
      const homeViewport = store.get(viewportAtom);
      return homeViewport
        ? {center: homeViewport.center, zoom: homeViewport.zoom}
        : {bounds: getBounds(boundary)};
    }
    return {target: getTarget(), padding: PIN_CAMERA_PADDING};
  }, [lat, lon, store, boundary]);

  return (
    <Container>
      <BaseMap
        accessibilityLabel={t('reports.locationField.mapLabel', {label})}
        camera={camera}
        marker={
          value ? {point: value, view: <Pin />, onDragEnd: onChange} : undefined
        }
        onPress={onChange}
        onViewportChange={({zoom}) => {
          zoomRef.current = zoom;
        }}
      />
      <MapAttributionCorner />
      <LocateButton
        variant="floating"
        icon={LocateFixed}
        label={t('reports.locationField.useMyLocation')}
        onPress={onLocate}
      />

      {onExpand && (
        <ExpandButton
          variant="floating"
          icon={Maximize2}
          label={t('reports.locationField.expand')}
          onPress={onExpand}
        />
      )}
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  background-color: ${color.fill};
`;

const LocateButton = styled(IconButton)`
  position: absolute;
  right: 10px;
  bottom: 10px;
`;

const ExpandButton = styled(IconButton)`
  position: absolute;
  top: 10px;
  right: 10px;
`;
