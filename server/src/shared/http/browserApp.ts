import {serveStatic} from '@hono/node-server/serve-static';
import {Hono} from 'hono';

import type {HttpEnv} from './call';
import {BROWSER_APP_POLICY} from './securityHeaders';

const ASSETS_PATH = '/app/assets/';

/** Serves a built browser app. Any path that is not a file is a screen, and gets its page. */
export const browserApp = (root: string) =>
  new Hono<HttpEnv>()
    .use('/app/*', async (http, next) => {
      await next();
      const isHashed = http.res.ok && http.req.path.startsWith(ASSETS_PATH);
      http.header('content-security-policy', BROWSER_APP_POLICY);
      http.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get(
      '/app/*',
      serveStatic({
        root,
        precompressed: true,
        rewriteRequestPath: path => path.slice('/app'.length),
      }),
    )
    .get(`${ASSETS_PATH}*`, http => http.notFound())
    .on('GET', ['/app/t/*', '/app/display/*'], serveStatic({root, path: 'link.html'}))
    .get('/app/*', serveStatic({root, path: 'index.html'}));
