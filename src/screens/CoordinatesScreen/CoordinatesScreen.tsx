import {
  hasSwappedAxes,
  swapAxes,
} from '@okolica/core/coordinates/coordinateInput';
import {COORDINATE_FORMATS} from '@okolica/core/coordinates/coordinatePair';
import {type LatLon, isInsideArea} from '@okolica/core/geo/geometry';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {ScreenBody} from '@/components/ScreenBody';
import {ScreenFooter} from '@/components/ScreenFooter';
import {SegmentedControl} from '@/components/SegmentedControl';
import {useFormScrollView} from '@/hooks/useFormScrollView';
import {useMapActions} from '@/hooks/useMapActions';
import {usePlatform} from '@/platform/PlatformContext';

import {CoordinateField} from './components/CoordinateField';
import {PasteChip} from './components/PasteChip';
import {useCoordinateForm} from './hooks/useCoordinateForm';

const STREET_ZOOM = 16;

/** The base map ends near the boundary, so a point outside it gets a view that can include the municipality. */
const REGION_ZOOM = 10;

export function CoordinatesScreen() {
  const {t} = useTranslation();
  const {boundary} = usePlatform().municipality;
  const {showOnMap} = useMapActions();
  const scrollViewRef = useFormScrollView();
  const form = useCoordinateForm(showPoint);
  const {control, input} = form;

  function showPoint(point: LatLon) {
    const zoom = isInsideArea(point, boundary) ? STREET_ZOOM : REGION_ZOOM;
    showOnMap({type: 'point', point}, {center: point, zoom});
  }

  return (
    <Screen title={t('map.coordinates')}>
      <ScreenBody ref={scrollViewRef}>
        <SegmentedControl
          options={COORDINATE_FORMATS.map(value => ({
            value,
            label: t(`coordinates.formats.${value}.option`),
          }))}
          value={input.format}
          onChange={form.changeFormat}
        />
        {form.hasUnconvertedInput && (
          <Notice text={t('coordinates.notConverted')} />
        )}
        <CoordinateField
          axis="north"
          control={control}
          onPastePair={form.fillPair}
          onSubmit={() => form.setFocus('east')}
        />
        <CoordinateField
          axis="east"
          control={control}
          onPastePair={form.fillPair}
          onSubmit={form.submitInput}
        />
        {hasSwappedAxes(input, boundary) && (
          <Notice
            tone="warning"
            icon={ArrowUpDown}
            text={t(`coordinates.formats.${input.format}.swapHint`)}
            action={{
              label: t('coordinates.swap'),
              onPress: () => form.replaceInput(swapAxes(input)),
            }}
          />
        )}
        <PasteChip onPastePair={form.fillPair} />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('coordinates.show')} onPress={form.submitInput} />
      </ScreenFooter>
    </Screen>
  );
}
