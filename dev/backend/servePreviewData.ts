import sirv from 'sirv';
import type {Connect, Plugin} from 'vite';

import {
  PREVIEW_CONFIG_PATH,
  type PreviewConfig,
} from '../preview/PreviewConfig';

/** A Vite plugin that serves what a phone has in its app package: the build settings and the municipality bundle. */
export function servePreviewData(
  config: PreviewConfig,
  bundleDirectory: string,
): Plugin {
  function addMiddlewares({middlewares}: {middlewares: Connect.Server}): void {
    const serveBundle = sirv(bundleDirectory, {dev: true});
    // Without `next`, a missing tile gets a 404 instead of index.html.
    middlewares.use('/municipality', (request, response) =>
      serveBundle(request, response),
    );
    middlewares.use(PREVIEW_CONFIG_PATH, (_request, response) => {
      response
        .setHeader('Content-Type', 'application/json')
        .end(JSON.stringify(config));
    });
  }

  return {
    name: 'preview-data',
    configureServer: addMiddlewares,
    configurePreviewServer: addMiddlewares,
  };
}
