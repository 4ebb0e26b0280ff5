import {DomUtils, parseDocument} from 'htmlparser2';

export type MarkupElement = ReturnType<typeof DomUtils.findAll>[number];

type MarkupParent = MarkupElement | ReturnType<typeof parseDocument>;

/** Expands no entity of a DTD and loads nothing. */
export function parseXml(xml: string): MarkupParent {
  return parseDocument(xml, {xmlMode: true});
}

/** The name without its namespace prefix. */
export function getLocalName({name}: MarkupElement): string {
  return name.slice(name.indexOf(':') + 1);
}

export function getChildElements(parent: MarkupParent): MarkupElement[] {
  return parent.children.filter(node => 'attribs' in node);
}

/** The elements at `path`, a list of local names such as `Style/LegendURL`. */
export function selectElements(
  parent: MarkupParent,
  path: string,
): MarkupElement[] {
  const [name, ...remainingNames] = path.split('/');
  const children = getChildElements(parent).filter(
    child => getLocalName(child) === name,
  );
  return remainingNames.length === 0
    ? children
    : children.flatMap(child =>
        selectElements(child, remainingNames.join('/')),
      );
}

export function findDescendants(
  parent: MarkupParent,
  localName: string,
): MarkupElement[] {
  return DomUtils.findAll(
    element => getLocalName(element) === localName,
    parent.children,
  );
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function getText(element: MarkupElement): string {
  return collapseWhitespace(DomUtils.textContent(element));
}

/** The non-empty texts of the elements at `path`. */
export function selectTexts(parent: MarkupParent, path: string): string[] {
  return selectElements(parent, path).map(getText).filter(Boolean);
}
