/** The boundary comes first, because an import of the others is checked against it. */
export const DATASET_NAMES = [
  'boundary',
  'public-points',
  'addresses',
  'plots',
] as const;

export type DatasetName = (typeof DATASET_NAMES)[number];

/** A PostGIS geometry in WGS84. Queries read it through PostGIS functions. */
type Geometry = string;

export interface SearchTables {
  /** The latest import of each dataset. */
  imports: {
    dataset: DatasetName;
    version: string;
    imported_at: Date;
  };
  boundary: {
    area: Geometry;
  };
  plots: {
    id: string;
    number: string;
    precinct: string;
    area: Geometry;
    location: Geometry;
  };
  addresses: {
    id: number;
    street: string | null;
    house_number: string;
    locality: string | null;
    postcode: string | null;
    district: string | null;
    location: Geometry;
  };
  public_points: {
    id: number;
    name: string;
    category: string | null;
    address: string | null;
    district: string | null;
    phone: string | null;
    website: string | null;
    opening_hours: string | null;
    location: Geometry;
  };
}
