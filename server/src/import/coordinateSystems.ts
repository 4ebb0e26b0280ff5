/** Their coordinate ranges over Poland do not overlap, so a position fits at most one of them. */
const SRIDS_BY_NAME = new Map([
  ['WGS84', [4326]],
  ['CS92', [2180]],
  ['CS2000', [2176, 2177, 2178, 2179]],
]);

export const KNOWN_SRIDS = [...SRIDS_BY_NAME.values()].flat();

/** Returns the EPSG codes that a name such as "CS2000" or "EPSG:2180" stands for. */
export function parseCrs(text: string): number[] | undefined {
  const code = /^(?:EPSG:)?(\d{4,5})$/i.exec(text)?.[1];
  return code ? [Number(code)] : SRIDS_BY_NAME.get(text.toUpperCase());
}

export function formatCrs(srid: number): string {
  const [name] =
    [...SRIDS_BY_NAME].find(([, srids]) => srids.includes(srid)) ?? [];
  return name ? `${name} (EPSG:${srid})` : `EPSG:${srid}`;
}
