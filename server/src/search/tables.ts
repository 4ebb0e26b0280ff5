export type DatasetName = 'boundary' | 'public-points' | 'addresses' | 'plots';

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
