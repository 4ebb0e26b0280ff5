import {
  type MarkupElement,
  getChildElements,
  getLocalName,
  getText,
  parseXml,
} from '../markup';
import type {FeatureAttributes} from './FeatureAttributes';

const HTML_ROOT_PATTERN = /^(html|body|table)$/i;

/** Elements with the `gml` prefix hold geometry and layer metadata. */
function isAttributeElement(element: MarkupElement): boolean {
  return (
    !element.name.startsWith('gml:') && getChildElements(element).length === 0
  );
}

function readAttribute(element: MarkupElement): FeatureAttributes[number] {
  const localName = getLocalName(element);
  if (localName !== 'Attribute') {
    return {name: localName, value: getText(element)};
  }
  // GeoMedia writes <Attribute Name="a">1</Attribute>, QGIS Server <Attribute name="a" value="1"/>.
  const {Name, name, value} = element.attribs;
  return {name: Name ?? name ?? localName, value: value ?? getText(element)};
}

function collectFeatures(element: MarkupElement): FeatureAttributes[] {
  // ArcGIS writes a feature as <FIELDS a="1" b="2"/>.
  if (getLocalName(element) === 'FIELDS') {
    return [
      Object.entries(element.attribs).map(([name, value]) => ({name, value})),
    ];
  }
  const children = getChildElements(element);
  const attributes = children.filter(isAttributeElement).map(readAttribute);
  const nestedFeatures = children.flatMap(collectFeatures);
  return attributes.some(({value}) => value !== '')
    ? [attributes, ...nestedFeatures]
    : nestedFeatures;
}

/** WMS prescribes no schema, so a feature is any element whose children hold values. */
export function parseXmlFeatures(xml: string): FeatureAttributes[] {
  const roots = getChildElements(parseXml(xml));
  if (
    roots.length === 0 ||
    roots.some(root => HTML_ROOT_PATTERN.test(root.name))
  ) {
    throw new Error('The response is not GML or XML');
  }
  return roots.flatMap(collectFeatures);
}
