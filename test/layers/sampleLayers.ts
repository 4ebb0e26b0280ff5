import {buildWmsLayer} from '../builders/wmsLayers';

export const ZONING = buildWmsLayer({
  id: 'zoning',
  title: 'Zoning',
  group: 'Planning',
  description: 'What may be built',
  attribution: 'Town Hall',
  defaultOpacity: 1,
});

export const PLOTS = buildWmsLayer({
  id: 'plots',
  title: 'Plots',
  group: 'Planning',
  attribution: 'County Office',
  minZoom: 16,
});

export const NOISE = buildWmsLayer({
  id: 'noise',
  title: 'Noise',
  group: 'Environment',
});

export const AERIAL = buildWmsLayer({
  id: 'aerial',
  title: 'Aerial photo',
  format: 'image/jpeg',
});

export const CATALOGUE = [ZONING, PLOTS, NOISE, AERIAL];
