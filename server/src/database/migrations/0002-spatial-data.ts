import {type Kysely, sql} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table imports (
      dataset text primary key,
      version uuid not null,
      imported_at timestamptz not null
    );

    create table boundary (
      area geometry(Geometry, 4326) not null
    );

    create table plots (
      id text collate "C" primary key,
      number text not null,
      precinct text not null,
      area geometry(Geometry, 4326) not null,
      location geometry(Point, 4326) not null
    );
    create index plots_area_index on plots using spgist (area);

    create table addresses (
      id integer primary key,
      street text,
      house_number text not null,
      locality text,
      postcode text,
      district text,
      location geometry(Point, 4326) not null,
      check (street is not null or locality is not null)
    );
    create index addresses_location_index on addresses using gist ((location::geography));

    create table public_points (
      id integer primary key,
      name text not null,
      category text,
      address text,
      district text,
      phone text,
      website text,
      opening_hours text,
      location geometry(Point, 4326) not null
    );
  `.execute(database);

  // A "return" body resolves its names on creation, so it works under the empty search_path of a restore.
  await sql`
    create function is_inside_boundary(target geometry) returns boolean stable strict
    return (select bool_or(st_covers(area, target)) from boundary);

    create function find_plot_id(target geometry) returns text stable strict
    return (select id from plots where st_covers(area, target) order by st_area(area), id limit 1);

    create function find_nearest_address(target geometry) returns text stable strict
    return (
      select coalesce(street, locality) || ' ' || house_number
        || case when street is null then '' else coalesce(', ' || locality, '') end
      from addresses
      where st_dwithin(location::geography, target::geography, 500)
      order by location::geography <-> target::geography
      limit 1
    );
  `.execute(database);

  // Reads WKT, GeoJSON or hexadecimal WKB. Bad syntax or a NaN vertex gives null, so that an import can name the row.
  await sql`
    create function parse_geometry(source text) returns geometry language plpgsql immutable strict as $$
    declare
      parsed geometry;
    begin
      parsed := st_setsrid(st_curvetoline(st_force2d(source::geometry)), 0);
      return case when st_perimeter(parsed) < 'infinity' then parsed end;
    exception when others then
      return null;
    end $$
  `.execute(database);
}
