import {type Kysely, sql} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table reports (
      id integer generated always as identity primary key,
      idempotency_key uuid unique,
      category text not null,
      description text not null,
      location geometry(Point, 4326) not null,
      photo bytea,
      received_at timestamptz not null default now(),
      updated_at timestamptz not null default now()
    );
    create index reports_location_index on reports using gist (location);

    -- A JPEG does not compress.
    alter table reports alter photo set storage external;

    create view staff_reports as
    select
      id,
      'r-' || id as server_id,
      received_at,
      updated_at,
      category,
      description,
      find_nearest_address(location) as nearest_address,
      find_plot_id(location) as plot_id,
      is_inside_boundary(location) as is_inside_boundary,
      st_y(location) as lat,
      st_x(location) as lon,
      round(st_y(cs92.point) * 100) / 100 as cs92_x,
      round(st_x(cs92.point) * 100) / 100 as cs92_y,
      photo is not null as has_photo,
      photo,
      location
    from reports
    -- Projecting a point on the far side of the globe raises an error, which would break the whole view.
    left join lateral (
      select case when st_intersects(location, st_makeenvelope(14, 49, 24.2, 56, 4326))
        then st_transform(location, 2180) end as point
    ) cs92 on true;
  `.execute(database);
}
