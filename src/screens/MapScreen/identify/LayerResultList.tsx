import type {LatLon} from '@okolica/core/geo/geometry';
import {isQueryableLayer} from '@okolica/core/wms/wmsLayer';
import {useStore} from 'jotai';
import {useState} from 'react';

import {viewportAtom} from '@/atoms/mapAtoms';

import {useLayersInView} from '../layers/useLayersInView';
import {LayerResult} from './LayerResult';

export function LayerResultList({point}: {point: LatLon}) {
  const store = useStore();
  const layersInView = useLayersInView();
  // Fixed at the tap, so that zooming while reading neither reloads nor removes a result.
  const [queries] = useState(() => {
    const mapZoom = store.get(viewportAtom)?.zoom ?? 0;
    return layersInView
      .filter(isQueryableLayer)
      .map(layer => ({layer, point, mapZoom}));
  });

  return queries.map(query => (
    <LayerResult key={query.layer.id} query={query} />
  ));
}
