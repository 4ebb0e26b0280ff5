import {OperatorError} from '../OperatorError';
import type {Database} from '../database/database';
import {RowError} from './RowError';
import {KNOWN_SRIDS, formatCrs} from './coordinateSystems';
import {
  type Coverage,
  type Georeference,
  POLAND,
  type Region,
  measureCoverage,
} from './regions';
import type {MappedLayer} from './selectLayer';

export type Placement = Georeference & Coverage;

export interface StagedLayer {
  transaction: Database;
  layer: MappedLayer;
  rowCount: number;
  /** Where most rows must lie. */
  region: Region;
}

export function describeGeoreference(
  {srid, isNorthingFirst}: Georeference,
  {geometrySource: {pair, isAxisOrderCertain}}: MappedLayer,
): string {
  if (pair && (isNorthingFirst || !isAxisOrderCertain)) {
    return `${formatCrs(srid)} with ${isNorthingFirst ? pair.east : pair.north} pointing north`;
  }
  return `${formatCrs(srid)}${isNorthingFirst ? ' with the axes swapped' : ''}`;
}

/** Returns the georeferences under which at least half of the rows lie in the region. */
async function findPlacements(
  {transaction, region, rowCount}: StagedLayer,
  srids: number[],
  axisOrders: boolean[],
): Promise<Placement[]> {
  const placements: Placement[] = [];
  for (const isNorthingFirst of axisOrders) {
    for (const srid of srids) {
      const georeference = {srid, isNorthingFirst};
      const coverage = await measureCoverage(transaction, region, georeference);
      if (coverage.outsideCount <= rowCount / 2) {
        placements.push({...georeference, ...coverage});
      }
    }
  }
  return placements;
}

function suggestFix(placement: Placement, layer: MappedLayer): string {
  const {pair, isAxisOrderCertain} = layer.geometrySource;
  const finding = `It would fit as ${describeGeoreference(placement, layer)}`;
  if (!placement.isNorthingFirst || !isAxisOrderCertain) {
    return `${finding}: pass --crs EPSG:${placement.srid}.`;
  }
  if (!pair) {
    return `${finding}: export it with the easting or longitude first.`;
  }
  const getColumn = (field: string) =>
    layer.columns[layer.mapping.get(field) ?? -1];
  return `${finding}: pass --field "${pair.north}=${getColumn(pair.east)}" --field "${pair.east}=${getColumn(pair.north)}".`;
}

async function explainMisplacement(
  staged: StagedLayer,
): Promise<OperatorError> {
  const {layer, region} = staged;
  const [alternative] = await findPlacements(staged, KNOWN_SRIDS, [
    false,
    true,
  ]);
  const advice = alternative
    ? suggestFix(alternative, layer)
    : 'Check that the file covers this municipality, or name its coordinate system with --crs.';
  return new OperatorError(
    `most of the data lies outside ${region.name}. ${advice}`,
  );
}

/** Determines the coordinate system and axis order of the staged rows from where they must lie. */
export async function locateRows(
  staged: StagedLayer,
  requestedSrids?: number[],
): Promise<Placement> {
  const {transaction, layer, region} = staged;
  const {srid, pair, isAxisOrderCertain} = layer.geometrySource;
  const [placement, otherPlacement] = await findPlacements(
    staged,
    requestedSrids ?? (srid ? [srid] : KNOWN_SRIDS),
    isAxisOrderCertain ? [false] : [false, true],
  );
  if (!placement) {
    throw await explainMisplacement(staged);
  }
  // GML has a conventional order, which comes first. Columns named X and Y have none.
  if (otherPlacement && pair) {
    throw new OperatorError(
      `the data lies in ${region.name} whether X points north or east. Pass --field northing=X --field easting=Y for surveyors' coordinates, or --field easting=X --field northing=Y for a GIS export.`,
    );
  }

  const {firstOutsideRowNumber} = await measureCoverage(
    transaction,
    POLAND,
    placement,
  );
  if (firstOutsideRowNumber !== null) {
    throw new RowError(
      layer.rowNoun,
      firstOutsideRowNumber,
      `its coordinates lie outside Poland in ${describeGeoreference(placement, layer)}.`,
    );
  }
  return placement;
}
