import {buildWmsLayer} from '@test/builders/wmsLayers';

import {
  buildTileUrl,
  buildTileUrlTemplate,
  buildWmsUrl,
  getMapParameters,
  getTileBbox,
} from './getMapUrl';

describe('buildWmsUrl', () => {
  it.each([
    ['https://wms.example/a', 'https://wms.example/a?REQUEST=GetMap'],
    ['https://wms.example/a?', 'https://wms.example/a?REQUEST=GetMap'],
    ['https://wms.example/a#top', 'https://wms.example/a?REQUEST=GetMap'],
    [
      'https://wms.example/a?language=pol&',
      'https://wms.example/a?language=pol&REQUEST=GetMap',
    ],
  ])('adds parameters to %s', (serviceUrl, expected) => {
    expect(buildWmsUrl(serviceUrl, {REQUEST: 'GetMap'})).toBe(expected);
  });

  it('replaces a parameter whose name differs only in case', () => {
    const url = buildWmsUrl('https://wms.example/?request=GetCapabilities', {
      REQUEST: 'GetMap',
    });

    expect(url).toBe('https://wms.example/?REQUEST=GetMap');
  });

  it('escapes values and keeps the WMS separators', () => {
    const url = buildWmsUrl('https://wms.example/', {
      LAYERS: 'GDOS:łąki,a b&c',
    });

    expect(url).toBe(
      'https://wms.example/?LAYERS=GDOS:%C5%82%C4%85ki,a%20b%26c',
    );
  });
});

describe('getMapParameters', () => {
  it.each([
    ['1.1.1', 'SRS'],
    ['1.3.0', 'CRS'],
  ])('names the projection in WMS %s with %s', (wmsVersion, name) => {
    const parameters = getMapParameters(buildWmsLayer({wmsVersion}));

    expect(parameters).toMatchObject({
      VERSION: wmsVersion,
      [name]: 'EPSG:3857',
    });
  });

  it('requests no transparency from a JPEG layer', () => {
    const parameters = getMapParameters(buildWmsLayer({format: 'image/jpeg'}));

    expect(parameters.TRANSPARENT).toBe('FALSE');
  });
});

describe('tile URLs', () => {
  it('leaves the bounding box token of a template unescaped', () => {
    expect(buildTileUrlTemplate(buildWmsLayer())).toBe(
      'https://wms.example/zoning?SERVICE=WMS&REQUEST=GetMap&VERSION=1.3.0&LAYERS=zoning&STYLES=' +
        '&CRS=EPSG:3857&FORMAT=image%2Fpng&TRANSPARENT=TRUE&WIDTH=512&HEIGHT=512&BBOX={bbox-epsg-3857}',
    );
  });

  it('puts the extent of a tile in its URL', () => {
    const url = buildTileUrl(buildWmsLayer(), {zoom: 1, x: 1, y: 0});

    expect(url).toMatch(/&BBOX=0,0,20037508\.34\d+,20037508\.34\d+$/);
  });

  it('counts tile rows from the north', () => {
    const bbox = getTileBbox({zoom: 2, x: 0, y: 3}).map(Math.round);

    expect(bbox).toEqual([-20_037_508, -20_037_508, -10_018_754, -10_018_754]);
  });
});
