import {useSetAtom} from 'jotai';
import {useCallback, useEffect} from 'react';

import {mapSheetAtom} from '@/atoms/mapAtoms';
import {AppText} from '@/components/AppText';

import {MapSheet} from '../components/MapSheet';
import {SheetHeader} from '../components/SheetHeader';
import {useCatalogueLayers} from '../layers/useCatalogueLayers';
import {useLayersSheetReset} from '../layers/useLayersSheetReset';
import {LayerDetails} from './LayerDetails';
import {Legend} from './Legend';

/** A longer description would be cut off in the header, so it scrolls with the legend. */
const MAX_SUBTITLE_LENGTH = 44;

export function LegendSheet({layerId}: {layerId: string}) {
  const layer = useCatalogueLayers()?.find(({id}) => id === layerId);
  const setSheet = useSetAtom(mapSheetAtom);
  const returnToLayers = useCallback(
    () => setSheet({type: 'layers'}),
    [setSheet],
  );

  useLayersSheetReset();
  // A revalidation of the catalogue can withdraw the layer.
  useEffect(() => {
    if (!layer) {
      returnToLayers();
    }
  }, [layer, returnToLayers]);

  if (!layer) {
    return null;
  }

  const {title, description = ''} = layer;
  const isDescriptionLong = description.length > MAX_SUBTITLE_LENGTH;

  return (
    <MapSheet
      header={
        <SheetHeader
          title={title}
          subtitle={isDescriptionLong ? undefined : description}
          onClose={returnToLayers}
        />
      }
      onClose={returnToLayers}>
      {isDescriptionLong && (
        <AppText variant="bodySmall" colorName="textMuted">
          {description}
        </AppText>
      )}
      <Legend layer={layer} />
      <LayerDetails layer={layer} />
    </MapSheet>
  );
}
