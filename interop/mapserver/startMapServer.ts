import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

import {createHttpServer, listenOnLoopback} from '../../dev/wms/httpServer';

const HEADER_END = '\r\n\r\n';

async function runCgi(url: URL) {
  const {stdout} = await promisify(execFile)('mapserv', {
    encoding: 'buffer',
    env: {
      ...process.env,
      MAPSERVER_CONFIG_FILE: path.join(import.meta.dirname, 'mapserver.conf'),
      MS_MAPFILE: path.join(import.meta.dirname, 'borowin.map'),
      REQUEST_METHOD: 'GET',
      SERVER_NAME: url.hostname,
      SERVER_PORT: url.port,
      SCRIPT_NAME: url.pathname,
      QUERY_STRING: url.search.slice(1),
    },
  });
  const bodyOffset = stdout.indexOf(HEADER_END) + HEADER_END.length;
  const headers = stdout.toString('ascii', 0, bodyOffset);
  return {
    contentType: /^Content-Type: (.*)/im.exec(headers)?.[1] ?? 'text/plain',
    body: stdout.subarray(bodyOffset),
  };
}

/** Serves borowin.map on a free port through the `mapserv` CGI program. */
export async function startMapServer() {
  const server = createHttpServer().get('/wms', async (request, reply) => {
    const {contentType, body} = await runCgi(
      new URL(request.url, `http://${request.host}`),
    );
    return reply.type(contentType).send(body);
  });
  const origin = await listenOnLoopback(server, 0);

  return {url: `${origin}/wms`, close: () => server.close()};
}
