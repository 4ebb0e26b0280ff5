import type {Language} from '../language';
import type {WmsLayer} from './wmsLayer';

/** Replaces each text of `layer` that the operator has translated into `language`. */
export function localizeLayer(layer: WmsLayer, language: Language): WmsLayer {
  const translation = language === 'en' ? layer.translations?.en : undefined;
  if (!translation) {
    return layer;
  }
  const {attributeLabels = {}, ...texts} = translation;
  const labelsByName = new Map(Object.entries(attributeLabels));
  return {
    ...layer,
    ...texts,
    featureInfo: layer.featureInfo && {
      ...layer.featureInfo,
      attributes: layer.featureInfo.attributes.map(({name, label}) => ({
        name,
        label: labelsByName.get(name) ?? label,
      })),
    },
  };
}
