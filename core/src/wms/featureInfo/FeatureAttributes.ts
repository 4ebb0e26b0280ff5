/** The attributes of one feature in a GetFeatureInfo response. */
export type FeatureAttributes = {name: string; value: string}[];
