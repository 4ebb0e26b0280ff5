import {createHttpServer, listenOnLoopback} from '../../dev/wms/httpServer';

export interface StubService {
  url: string;
  /** The response body for each value of the REQUEST parameter. */
  bodies: Record<string, string | Buffer>;
}

/** Gives the enclosing suite a WMS service with fixed responses. `url` is set in `beforeAll`. */
export function setUpStubService(): StubService {
  const service: StubService = {url: '', bodies: {}};
  const server = createHttpServer().get<{Querystring: {REQUEST: string}}>(
    '/wms',
    ({query}) => service.bodies[query.REQUEST] ?? '',
  );

  beforeAll(async () => {
    service.url = `${await listenOnLoopback(server, 0)}/wms`;
  });
  afterEach(() => {
    service.bodies = {};
  });
  afterAll(() => server.close());

  return service;
}
