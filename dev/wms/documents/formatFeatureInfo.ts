import {escapeUTF8} from 'entities';

import type {MapFeature} from '../FeatureStore';

export const INFO_FORMATS = [
  'application/json',
  'application/vnd.ogc.gml',
  'text/html',
] as const;

export type InfoFormat = (typeof INFO_FORMATS)[number];

function formatProperties(
  {properties}: MapFeature,
  formatProperty: (name: string, escapedValue: string) => string,
): string {
  return Object.entries(properties)
    .map(([name, value]) => formatProperty(name, escapeUTF8(`${value ?? ''}`)))
    .join('');
}

function formatJson(features: MapFeature[]): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map(({properties}) => ({
      type: 'Feature',
      geometry: null,
      properties,
    })),
  });
}

/** The structure is that of MapServer's GML output. */
function formatGml(layerId: string, features: MapFeature[]): string {
  const elements = features.map(
    feature =>
      `<${layerId}_feature>${formatProperties(
        feature,
        (name, value) => `<${name}>${value}</${name}>`,
      )}</${layerId}_feature>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<msGMLOutput><${layerId}_layer>${elements.join('')}</${layerId}_layer></msGMLOutput>`;
}

function formatHtml(features: MapFeature[]): string {
  const tables = features.map(
    feature =>
      `<table>${formatProperties(
        feature,
        (name, value) => `<tr><th>${name}</th><td>${value}</td></tr>`,
      )}</table>`,
  );
  return `<!DOCTYPE html><html><body>${tables.join('')}</body></html>`;
}

export function formatFeatureInfo(
  format: InfoFormat,
  layerId: string,
  features: MapFeature[],
): string {
  switch (format) {
    case 'application/json':
      return formatJson(features);
    case 'application/vnd.ogc.gml':
      return formatGml(layerId, features);
    case 'text/html':
      return formatHtml(features);
  }
}
