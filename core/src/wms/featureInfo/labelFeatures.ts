import type {FeatureInfoOptions} from '../wmsLayer';
import type {FeatureAttributes} from './FeatureAttributes';
import {MAX_FEATURE_COUNT} from './buildFeatureInfoUrl';

/** ArcGIS writes a missing value as "Null". */
const EMPTY_VALUE_PATTERN = /^(null)?$/i;

export type LabeledFeature = {label: string; value: string}[];

/** Ignores case: a service may spell `name` differently in each of its formats. */
export function findAttributeValue(
  feature: FeatureAttributes,
  name: string,
): string | undefined {
  return feature.find(
    attribute => attribute.name.toLowerCase() === name.toLowerCase(),
  )?.value;
}

/** Keeps the non-empty values of `attributes`, in that order, and each distinct feature once. */
export function labelFeatures(
  features: FeatureAttributes[],
  attributes: FeatureInfoOptions['attributes'],
): LabeledFeature[] {
  const labeledFeatures = features
    .map(feature =>
      attributes
        .map(({name, label}) => ({
          label,
          value: findAttributeValue(feature, name)?.trim() ?? '',
        }))
        .filter(({value}) => !EMPTY_VALUE_PATTERN.test(value)),
    )
    .filter(feature => feature.length > 0);
  // A service with one sublayer per scale range repeats the feature in each.
  const distinctFeatures = new Map(
    labeledFeatures.map(feature => [JSON.stringify(feature), feature]),
  );
  return [...distinctFeatures.values()].slice(0, MAX_FEATURE_COUNT);
}
