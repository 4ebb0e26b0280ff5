import {RowError} from '../RowError';
import type {SourceLayer} from './SourceLayer';

/** An `xlink:href` that stands for the name of another feature of the file. */
interface Link {
  hrefColumn: RegExp;
  targetLayer: string;
  targetColumn: string;
  resolvedColumn: string;
  isTargetRequired: boolean;
}

const LINKS: Link[] = [
  {
    hrefColumn: /^ulica\d?_href$/,
    targetLayer: 'AD_UlicaPlac',
    targetColumn: 'nazwaPelna',
    resolvedColumn: 'ulica',
    isTargetRequired: true,
  },
  {
    hrefColumn: /^miejscowosc_href$/,
    targetLayer: 'AD_Miejscowosc',
    targetColumn: 'nazwa',
    resolvedColumn: 'miejscowosc',
    isTargetRequired: true,
  },
  {
    hrefColumn: /^lokalizacjaDzialki\d?_href$/,
    targetLayer: 'EGB_ObrebEwidencyjny',
    targetColumn: 'nazwaWlasna',
    resolvedColumn: 'obreb',
    isTargetRequired: false,
  },
];

/** PRG links to a feature's `gml:id`, and EGiB also to its `lokalnyId`. */
const KEY_COLUMNS = ['gml_id', 'lokalnyId'];

async function readTargetNames(
  link: Link,
  layers: SourceLayer[],
): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  for (const layer of layers.filter(({name}) => name === link.targetLayer)) {
    for await (const {cells} of layer.readRows()) {
      const getCell = (column: string) =>
        cells[layer.columns.indexOf(column)] ?? '';
      for (const key of KEY_COLUMNS.map(getCell).filter(Boolean)) {
        names.set(key, getCell(link.targetColumn));
      }
    }
  }
  return names;
}

function resolveLink(
  layer: SourceLayer,
  link: Link,
  layers: SourceLayer[],
): SourceLayer {
  const index = layer.columns.findIndex(column => link.hrefColumn.test(column));
  if (index < 0) {
    return layer;
  }
  return {
    ...layer,
    columns: layer.columns.with(index, link.resolvedColumn),
    async *readRows() {
      const names = await readTargetNames(link, layers);
      for await (const row of layer.readRows()) {
        const href = row.cells[index] ?? '';
        const key = href.split(/[#:/]/).find(part => names.has(part));
        if (href && !key && link.isTargetRequired) {
          throw new RowError(
            layer.rowNoun,
            row.rowNumber,
            `it links to ${link.targetLayer} "${href}", which is not in the file.`,
          );
        }
        yield {
          ...row,
          cells: row.cells.with(index, names.get(key ?? '') ?? ''),
        };
      }
    },
  };
}

/** Replaces the links of PRG addresses and EGiB plots with the names that they point to. */
export function resolveGmlLinks(layers: SourceLayer[]): SourceLayer[] {
  return layers.map(layer =>
    LINKS.reduce(
      (resolved, link) => resolveLink(resolved, link, layers),
      layer,
    ),
  );
}
