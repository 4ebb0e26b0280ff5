import {OperatorError} from '../OperatorError';
import type {Database} from '../database/database';
import {RowError} from './RowError';
import {KNOWN_SRIDS} from './coordinateSystems';
import {
  describeGeoreference,
  formatFieldOptions,
  suggestFix,
} from './georeferenceMessages';
import {
  type Coverage,
  type Georeference,
  POLAND,
  type Region,
  measureCoverage,
} from './regions';
import type {MappedLayer} from './selectLayer';

type GeoreferenceMatch = Georeference & Coverage;

interface StagedLayer {
  transaction: Database;
  layer: MappedLayer;
  rowCount: number;
  /** Where most rows must lie. */
  region: Region;
}

/** For each axis order, finds the coordinate system in which at least half of the rows lie in the region. */
async function findMatchingGeoreferences(
  {transaction, region, rowCount}: StagedLayer,
  srids: number[],
  {isAxisOrderCertain}: {isAxisOrderCertain: boolean},
): Promise<GeoreferenceMatch[]> {
  const matches: GeoreferenceMatch[] = [];
  for (const isNorthingFirst of isAxisOrderCertain ? [false] : [false, true]) {
    for (const srid of srids) {
      const georeference = {srid, isNorthingFirst};
      const coverage = await measureCoverage(transaction, region, georeference);
      if (coverage.outsideCount <= rowCount / 2) {
        matches.push({...georeference, ...coverage});
        break;
      }
    }
  }
  return matches;
}

async function createOutsideRegionError(
  staged: StagedLayer,
): Promise<OperatorError> {
  const {layer, region} = staged;
  const [alternative] = await findMatchingGeoreferences(staged, KNOWN_SRIDS, {
    isAxisOrderCertain: false,
  });
  const advice = alternative
    ? suggestFix(alternative, layer)
    : 'Check that the file covers this municipality, or name its coordinate system with --crs.';
  return new OperatorError(
    `most of the data lies outside ${region.name}. ${advice}`,
  );
}

async function assertInsidePoland(
  {transaction, layer}: StagedLayer,
  georeferenceMatch: GeoreferenceMatch,
): Promise<void> {
  const {firstOutsideRowNumber} = await measureCoverage(
    transaction,
    POLAND,
    georeferenceMatch,
  );
  if (firstOutsideRowNumber !== null) {
    throw new RowError(
      layer.rowNoun,
      firstOutsideRowNumber,
      `its coordinates lie outside Poland in ${describeGeoreference(georeferenceMatch, layer)}.`,
    );
  }
}

/** Determines the coordinate system and axis order of the staged rows from where they must lie. */
export async function locateRows(
  staged: StagedLayer,
  requestedSrids?: number[],
): Promise<GeoreferenceMatch> {
  const {layer, region} = staged;
  const {srid, pair, isAxisOrderCertain} = layer.geometrySource;
  const [georeferenceMatch, otherMatch] = await findMatchingGeoreferences(
    staged,
    requestedSrids ?? (srid ? [srid] : KNOWN_SRIDS),
    {isAxisOrderCertain},
  );
  if (!georeferenceMatch) {
    throw await createOutsideRegionError(staged);
  }
  // GML has a conventional order, which comes first. Columns named X and Y have none.
  if (otherMatch && pair) {
    throw new OperatorError(
      `the data lies in ${region.name} whether X points north or east. Pass ${formatFieldOptions({northing: 'x', easting: 'y'}, layer)} for surveyors' coordinates, or ${formatFieldOptions({easting: 'x', northing: 'y'}, layer)} for a GIS export.`,
    );
  }

  if (georeferenceMatch.outsideCount > 0) {
    await assertInsidePoland(staged, georeferenceMatch);
  }
  return georeferenceMatch;
}
