import {foldText} from '@okolica/core/text/foldText';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';

export type CatalogueItem =
  {type: 'heading'; group: string} | {type: 'layer'; layer: WmsLayer};

/** Keeps the layers whose title, group or description contain every word of `filter`. */
export function filterLayers(layers: WmsLayer[], filter: string): WmsLayer[] {
  const words = foldText(filter).match(/\S+/g);
  if (!words) {
    return layers;
  }
  return layers.filter(({title, group, description}) => {
    const text = foldText([title, group, description].join(' '));
    return words.every(word => text.includes(word));
  });
}

/** Groups are in order of first appearance. Layers without one come last, under `otherGroup` if any group exists. */
export function buildCatalogueItems(
  layers: WmsLayer[],
  otherGroup: string,
): CatalogueItem[] {
  const groupedLayers = layers.filter(layer => layer.group);
  if (groupedLayers.length === 0) {
    return layers.map(layer => ({type: 'layer', layer}));
  }

  const itemsByGroup = new Map<string, CatalogueItem[]>();
  for (const layer of [
    ...groupedLayers,
    ...layers.filter(({group}) => !group),
  ]) {
    const {group = otherGroup} = layer;
    const items = itemsByGroup.get(group) ?? [{type: 'heading', group}];
    items.push({type: 'layer', layer});
    itemsByGroup.set(group, items);
  }
  return [...itemsByGroup.values()].flat();
}
