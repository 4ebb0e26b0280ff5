import type {MapProps, ViewState} from '@maplibre/maplibre-react-native';

/** The state that MapLibre Native keeps for one map. */
export class FakeNativeMap {
  isStyleLoaded = false;
  viewState: ViewState = {
    center: [0, 0],
    zoom: 0,
    bearing: 0,
    pitch: 0,
    bounds: [0, 0, 0, 0],
  };
  /** One entry for each camera command. */
  readonly cameraDurationsMs: (number | undefined)[] = [];
  /** One entry each time a source loads its tiles or its GeoJSON. */
  readonly loadedSourceIds: string[] = [];
  /** From the bottom. A layer of the style has no `source` here. */
  readonly layers: {id: string; source?: string; paint?: object}[];

  constructor(
    public props: MapProps,
    styleLayerIds: string[],
  ) {
    this.layers = styleLayerIds.map(id => ({id}));
  }

  addLayer(id: string, source?: string, beforeId?: string): void {
    if (this.layers.some(layer => layer.id === id)) {
      throw new Error(`The style already has a layer "${id}".`);
    }
    const index = beforeId
      ? this.layers.indexOf(this.getLayer(beforeId))
      : this.layers.length;
    this.layers.splice(index, 0, {id, source});
  }

  removeLayer(id: string): void {
    this.layers.splice(this.layers.indexOf(this.getLayer(id)), 1);
  }

  getLayer(id: string) {
    const layer = this.layers.find(candidate => candidate.id === id);
    if (!layer) {
      throw new Error(`The style has no layer "${id}".`);
    }
    return layer;
  }

  /** The layers that components have added, from the bottom. */
  getAddedLayers() {
    return this.layers.filter(layer => layer.source);
  }
}
