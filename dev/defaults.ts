export const BOROWIN_DIRECTORY = 'dev/borowin';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/okolica';

export const MUNICIPALITY_DIRECTORY =
  process.env.MUNICIPALITY_DIRECTORY ?? BOROWIN_DIRECTORY;

export const PORTS = {
  server: 8080,
  metro: 8081,
  proxy: 8085,
  wms: 8090,
  preview: 5173,
};
