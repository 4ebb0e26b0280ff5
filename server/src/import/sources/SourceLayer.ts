import type {Workspace} from './workspace';

export interface SourceRow {
  /** Counts from 1. In a table it is the number that a spreadsheet shows. */
  rowNumber: number;
  cells: string[];
  /** GeoJSON or hexadecimal WKB, in a layer with a geometry field. */
  geometry?: string;
}

export interface GeometryField {
  /** GDAL's name of the type, such as "MultiPolygon"; "Geometry" when it varies. */
  type: string;
  /** The EPSG code that the file declares. */
  srid?: number;
  isAxisOrderCertain: boolean;
}

/** A CSV file, a worksheet or a layer of a GIS file. */
export interface SourceLayer {
  name: string;
  /** What messages call one of its rows. */
  rowNoun: 'row' | 'feature';
  isEmpty: boolean;
  columns: string[];
  geometryField?: GeometryField;
  readRows: () => AsyncIterable<SourceRow>;
}

export interface SourceOptions {
  encoding?: string;
  workspace: Workspace;
  /** Rates a table row as a header. */
  countKnownColumns: (cells: string[]) => number;
}
