import type {Bounds} from '@okolica/core/geo/bounds';
import {
  type MarkupElement,
  parseXml,
  selectElements,
  selectTexts,
} from '@okolica/core/wms/markup';
import {WMS_PIXEL_SIZE_M} from '@okolica/core/wms/scaleDenominator';
import {assertNoServiceException} from '@okolica/core/wms/serviceException';

/** The properties that a layer passes on to its descendants. */
interface InheritedProperties {
  crsCodes: string[];
  isQueryable: boolean;
  isOpaque: boolean;
  attribution?: string;
  bounds?: Bounds;
  minScaleDenominator?: number;
  maxScaleDenominator?: number;
}

export interface ServiceLayer extends InheritedProperties {
  name: string;
  title?: string;
  parentTitle?: string;
  abstract?: string;
  legendUrl?: string;
}

export interface Capabilities {
  version: '1.1.1' | '1.3.0';
  mapFormats: string[];
  infoFormats: string[];
  /** The layers that can be requested, by name. */
  layers: Map<string, ServiceLayer>;
}

const BOUND_NAMES = [
  'westBoundLongitude',
  'southBoundLatitude',
  'eastBoundLongitude',
  'northBoundLatitude',
];

function readFlag(layer: MarkupElement, name: string): boolean | undefined {
  const value = layer.attribs[name];
  return value === undefined ? undefined : value === '1' || value === 'true';
}

/** An SRS element of WMS 1.1.1 may hold several codes. */
function readCrsCodes(layer: MarkupElement): string[] {
  return [...selectTexts(layer, 'CRS'), ...selectTexts(layer, 'SRS')].flatMap(
    text => text.toUpperCase().split(' '),
  );
}

function readBounds(layer: MarkupElement): Bounds | undefined {
  const box = selectElements(layer, 'LatLonBoundingBox')[0]?.attribs;
  const [west, south, east, north] = box
    ? [box.minx, box.miny, box.maxx, box.maxy]
    : BOUND_NAMES.map(
        name => selectTexts(layer, `EX_GeographicBoundingBox/${name}`)[0],
      );
  const bounds: Bounds = [
    Number(west),
    Number(south),
    Number(east),
    Number(north),
  ];
  return bounds.every(Number.isFinite) ? bounds : undefined;
}

/** The ScaleHint of WMS 1.1.1 is the diagonal of a pixel in metres. 0 means no limit. */
function readScaleLimit(
  layer: MarkupElement,
  elementName: string,
  hintName: 'min' | 'max',
): number | undefined {
  const hint = selectElements(layer, 'ScaleHint')[0]?.attribs[hintName];
  const scaleDenominator = hint
    ? Number(hint) / Math.SQRT2 / WMS_PIXEL_SIZE_M
    : Number(selectTexts(layer, elementName)[0]);
  return scaleDenominator > 0 ? scaleDenominator : undefined;
}

function inheritProperties(
  layer: MarkupElement,
  parent: InheritedProperties,
): InheritedProperties {
  return {
    crsCodes: [...new Set([...parent.crsCodes, ...readCrsCodes(layer)])],
    isQueryable: readFlag(layer, 'queryable') ?? parent.isQueryable,
    isOpaque: readFlag(layer, 'opaque') ?? parent.isOpaque,
    attribution:
      selectTexts(layer, 'Attribution/Title')[0] ?? parent.attribution,
    bounds: readBounds(layer) ?? parent.bounds,
    minScaleDenominator:
      readScaleLimit(layer, 'MinScaleDenominator', 'min') ??
      parent.minScaleDenominator,
    maxScaleDenominator:
      readScaleLimit(layer, 'MaxScaleDenominator', 'max') ??
      parent.maxScaleDenominator,
  };
}

/** Flattens the tree under `layer`. A layer without a name is only a heading. */
function readLayers(
  layer: MarkupElement,
  parent: InheritedProperties,
  parentTitle?: string,
): ServiceLayer[] {
  const properties = inheritProperties(layer, parent);
  const [name] = selectTexts(layer, 'Name');
  const [title] = selectTexts(layer, 'Title');
  const descendants = selectElements(layer, 'Layer').flatMap(child =>
    readLayers(child, properties, title),
  );
  if (name === undefined) {
    return descendants;
  }
  const [abstract] = selectTexts(layer, 'Abstract');
  const [legend] = selectElements(layer, 'Style/LegendURL/OnlineResource');
  const legendUrl = legend?.attribs['xlink:href']?.trim();
  return [
    {...properties, name, title, parentTitle, abstract, legendUrl},
    ...descendants,
  ];
}

export function parseCapabilities(xml: string): Capabilities {
  const document = parseXml(xml);
  const [root] = ['WMS_Capabilities', 'WMT_MS_Capabilities'].flatMap(name =>
    selectElements(document, name),
  );
  if (!root) {
    assertNoServiceException(xml);
    throw new Error('The response is not a WMS capabilities document');
  }
  const {version} = root.attribs;
  if (version !== '1.1.1' && version !== '1.3.0') {
    throw new Error(
      `Expected WMS 1.1.1 or 1.3.0, received version "${version}"`,
    );
  }

  const [attribution] = [
    'Service/ContactInformation/ContactPersonPrimary/ContactOrganization',
    'Service/Title',
  ].flatMap(path => selectTexts(root, path));
  const layers = selectElements(root, 'Capability/Layer').flatMap(layer =>
    readLayers(layer, {
      crsCodes: [],
      isQueryable: false,
      isOpaque: false,
      attribution,
    }),
  );
  return {
    version,
    mapFormats: selectTexts(root, 'Capability/Request/GetMap/Format'),
    infoFormats: selectTexts(root, 'Capability/Request/GetFeatureInfo/Format'),
    layers: new Map(layers.map(layer => [layer.name, layer])),
  };
}
