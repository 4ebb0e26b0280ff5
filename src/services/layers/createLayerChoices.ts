import {isOpaqueLayer} from '@okolica/core/wms/getMapUrl';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {z} from 'zod';

import type {KeyValueStore} from '@/platform/KeyValueStore';
import {createStoredValue} from '@/storage/createStoredValue';
import {createObservable} from '@/utils/observable';

const DEFAULT_OPACITY = 0.8;

const layerChoiceSchema = z.object({
  layerId: z.string(),
  isEnabled: z.boolean(),
  opacity: z.number().min(0).max(1),
});

type LayerChoice = z.infer<typeof layerChoiceSchema>;

/** Never 0, which would make a newly enabled layer blank. */
export function getDefaultOpacity(layer: WmsLayer): number {
  return layer.defaultOpacity || (isOpaqueLayer(layer) ? 1 : DEFAULT_OPACITY);
}

export function getChoice(
  choices: LayerChoice[],
  layer: WmsLayer,
): LayerChoice {
  return (
    choices.find(choice => choice.layerId === layer.id) ?? {
      layerId: layer.id,
      isEnabled: false,
      opacity: getDefaultOpacity(layer),
    }
  );
}

/** The catalogue entry of each choice, in the order of `choices`. Withdrawn layers are left out. */
export function findLayers(
  choices: LayerChoice[],
  catalogueLayers: WmsLayer[],
): WmsLayer[] {
  return choices.flatMap(
    ({layerId}) => catalogueLayers.find(({id}) => id === layerId) ?? [],
  );
}

/**
 * The user's settings of each layer, topmost first. They outlive the layer's catalogue entry.
 * Every function but `previewOpacity` throws, and changes nothing, when the storage write fails.
 */
export function createLayerChoices(storage: KeyValueStore) {
  const {get, set, subscribe} = createStoredValue<LayerChoice[]>({
    storage,
    key: 'layerChoices',
    schema: z.array(layerChoiceSchema),
    defaultValue: [],
  });
  /** The unsaved value of the slider that is being dragged. */
  const opacityPreview = createObservable<{
    layerId: string;
    opacity: number;
  } | null>(null);

  function updateChoice(layer: WmsLayer, changes: Partial<LayerChoice>): void {
    const currentChoice = getChoice(get(), layer);
    const choices = get().includes(currentChoice)
      ? get()
      : [...get(), currentChoice];
    set(
      choices.map(choice =>
        choice === currentChoice ? {...choice, ...changes} : choice,
      ),
    );
  }

  function moveChoice(choice: LayerChoice, index: number): void {
    const choices = get().filter(({layerId}) => layerId !== choice.layerId);
    choices.splice(index, 0, choice);
    set(choices);
  }

  /** Enables `layer` on top of the others or, if it would hide them, under them. */
  function addLayer(layer: WmsLayer): void {
    moveChoice(
      {...getChoice(get(), layer), isEnabled: true},
      isOpaqueLayer(layer) ? get().length : 0,
    );
  }

  /** Keeps the position of `layer`. */
  function setEnabled(layer: WmsLayer, isEnabled: boolean): void {
    updateChoice(layer, {isEnabled});
  }

  /** Moves `layer` to the position that `targetLayer` has now. */
  function moveLayer(layer: WmsLayer, targetLayer: WmsLayer): void {
    moveChoice(
      getChoice(get(), layer),
      get().findIndex(({layerId}) => layerId === targetLayer.id),
    );
  }

  function moveToTop(layer: WmsLayer): void {
    moveChoice(getChoice(get(), layer), 0);
  }

  function previewOpacity(layer: WmsLayer, opacity: number): void {
    opacityPreview.set({layerId: layer.id, opacity});
  }

  function setOpacity(layer: WmsLayer, opacity: number): void {
    try {
      updateChoice(layer, {opacity});
    } finally {
      opacityPreview.set(null);
    }
  }

  return {
    get,
    subscribe,
    opacityPreview,
    addLayer,
    setEnabled,
    moveLayer,
    moveToTop,
    previewOpacity,
    setOpacity,
  };
}
