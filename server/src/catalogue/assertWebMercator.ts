import type {ServiceLayer} from './parseCapabilities';

export function assertWebMercator({crsCodes}: ServiceLayer): void {
  if (!crsCodes.includes('EPSG:3857')) {
    throw new Error(
      `EPSG:3857 is not in the CRS list [${crsCodes.join(', ')}]; reproject the service with MapProxy, as in docs/catalogue.md`,
    );
  }
}
