import type {SearchItem} from '@okolica/core/search/searchItem';
import {sql} from 'kysely';

import type {Database} from '../database/database';

interface Publication {
  version: string;
  items: SearchItem[];
}

type ItemRow = Record<string, unknown>;

const COMMON_COLUMNS = sql`
  round(st_y(location)::numeric, 7)::float8 as lat,
  round(st_x(location)::numeric, 7)::float8 as lon,
  to_char(imported_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"') as "updatedAt"
`;

const ITEM_QUERIES = [
  sql<ItemRow>`
    select 'poi-' || id as id, 'poi' as kind, name as label, coalesce(district, '') as subtitle,
      ${COMMON_COLUMNS}, category, address, phone, website, opening_hours as "openingHours"
    from public_points join imports on dataset = 'public-points'
    order by public_points.id
  `,
  sql<ItemRow>`
    select 'a-' || id as id, 'address' as kind,
      coalesce(street, locality) || ' ' || house_number as label,
      coalesce(district, locality, '') as subtitle,
      ${COMMON_COLUMNS}, locality, postcode, find_plot_id(location) as "plotId"
    from addresses join imports on dataset = 'addresses'
    order by addresses.id
  `,
  sql<ItemRow>`
    select id, 'plot' as kind, number as label, precinct as subtitle,
      ${COMMON_COLUMNS}, st_asgeojson(area, 7)::json as polygon
    from plots join imports on dataset = 'plots'
    order by id
  `,
];

/** Changes with every import. Two databases share a version only when both are empty. */
export async function readPublicationVersion(
  database: Database,
): Promise<string> {
  const {version} = await database
    .selectFrom('imports')
    .select(
      sql<string>`md5(coalesce(string_agg(version::text, '' order by dataset), ''))`.as(
        'version',
      ),
    )
    .executeTakeFirstOrThrow();
  return version;
}

/** An item leaves out its null fields, except `polygon`. */
function toSearchItem(row: ItemRow): SearchItem {
  const item: ItemRow = {};
  for (const field in row) {
    if (row[field] !== null) {
      item[field] = row[field];
    }
  }
  item.polygon ??= null;
  return item as SearchItem;
}

async function readItems(database: Database): Promise<SearchItem[]> {
  const results = await Promise.all(
    ITEM_QUERIES.map(query => query.execute(database)),
  );
  return results.flatMap(({rows}) => rows.map(toSearchItem));
}

/** Reads from one snapshot, so an import that commits meanwhile is wholly left out. */
export function readPublication(database: Database): Promise<Publication> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => ({
      version: await readPublicationVersion(transaction),
      items: await readItems(transaction),
    }));
}
