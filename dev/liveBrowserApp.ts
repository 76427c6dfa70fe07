import {once} from 'node:events';
import {createServer as createHttpServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {fileURLToPath} from 'node:url';
import {RESPONSE_ALREADY_SENT} from '@hono/node-server/utils/response';
import {Hono} from 'hono';

import type {HttpEnv} from '../server/src/shared/http/call';

/** The browser app straight from source, reloading as it is edited. */
export const liveBrowserApp = async (host: string) => {
  // Loaded here, so that the server alone starts without it.
  const {createServer} = await import('vite');
  const reloads = createHttpServer().listen(0, host);
  await once(reloads, 'listening');
  const vite = await createServer({
    configFile: fileURLToPath(new URL('../web/vite.config.ts', import.meta.url)),
    logLevel: 'warn',
    server: {
      middlewareMode: true,
      hmr: {server: reloads, clientPort: (reloads.address() as AddressInfo).port},
    },
  });
  return new Hono<HttpEnv>().get('/app/*', ({env: {incoming, outgoing}}) => {
    // Vite's reloader is an inline script.
    outgoing.removeHeader('content-security-policy');
    vite.middlewares(incoming, outgoing);
    return RESPONSE_ALREADY_SENT;
  });
};
