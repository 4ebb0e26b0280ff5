import {type Bounds, getBounds} from '@okolica/core/geo/bounds';
import {parsePlotId} from '@okolica/core/search/plotId';
import type {FeatureCollection, Geometry, GeometryCollection} from 'geojson';
import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';

export interface MapFeature {
  geometry: Exclude<Geometry, GeometryCollection>;
  properties: Record<string, string | number | null>;
  bounds: Bounds;
}

type LayerFile = FeatureCollection<
  MapFeature['geometry'],
  MapFeature['properties']
>;

function addPlotNumber(properties: MapFeature['properties']) {
  return {
    ...properties,
    number: parsePlotId(String(properties.id))?.plotNumber ?? '',
  };
}

/** Reads a layer's GeoJSON file on first use, so that a city's plots do not delay start-up. */
export class FeatureStore {
  private readonly cache = new Map<string, Promise<MapFeature[]>>();

  constructor(private readonly municipalityDirectory: string) {}

  hasLayer(layerId: string): boolean {
    return existsSync(this.getFilePath(layerId));
  }

  getFeatures(layerId: string): Promise<MapFeature[]> {
    const features = this.cache.get(layerId) ?? this.readFeatures(layerId);
    this.cache.set(layerId, features);
    return features;
  }

  private getFilePath(layerId: string): string {
    return path.join(
      this.municipalityDirectory,
      layerId === 'plots' ? 'plots.geojson' : `layers/${layerId}.geojson`,
    );
  }

  private async readFeatures(layerId: string): Promise<MapFeature[]> {
    const bytes = await readFile(this.getFilePath(layerId));
    const {features} = JSON.parse(new TextDecoder().decode(bytes)) as LayerFile;
    return features.map(({geometry, properties}) => ({
      geometry,
      properties: layerId === 'plots' ? addPlotNumber(properties) : properties,
      bounds: getBounds(geometry),
    }));
  }
}
