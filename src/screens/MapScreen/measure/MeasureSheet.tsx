import {MEASURE_MODES, getMarkerPoint} from '@okolica/core/measure/measurement';
import {useAtom, useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {SegmentedControl} from '@/components/SegmentedControl';
import {useMapActions} from '@/hooks/useMapActions';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {MapSheet} from '../components/MapSheet';
import {MeasureReadout} from './MeasureReadout';
import {
  measureModeAtom,
  measurementAtom,
  vertexHistoryAtom,
} from './measureAtoms';

export function MeasureSheet() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {closeSheet, moveCamera} = useMapActions();
  const [mode, setMode] = useAtom(measureModeAtom);
  const measurement = useAtomValue(measurementAtom);
  const setVertexHistory = useSetAtom(vertexHistoryAtom);
  const canSave = measurement.status === 'complete';

  // Following the location would move the map between taps.
  useEffect(() => moveCamera(null), [moveCamera]);

  // A measurement lasts as long as its sheet.
  useEffect(() => () => setVertexHistory([]), [setVertexHistory]);

  function handleSave() {
    if (canSave) {
      const {geometry} = measurement;
      navigation.navigate('PlaceForm', {
        geometry,
        point: getMarkerPoint(geometry),
      });
    }
  }

  return (
    <MapSheet
      header={
        <SegmentedControl
          options={MEASURE_MODES.map(value => ({
            value,
            label: t(`measure.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
      }
      footer={
        <Button
          label={t('measure.saveAsPlace')}
          isDisabled={!canSave}
          onPress={handleSave}
        />
      }
      onClose={closeSheet}>
      <MeasureReadout />
    </MapSheet>
  );
}
