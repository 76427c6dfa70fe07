import {Hono} from 'hono';
import {routePath} from 'hono/route';

import {ROUTES} from './features/features';
import {isTransient} from './shared/database/errors';
import {jsonResponse} from './shared/http/replies';
import type {HttpEnv} from './shared/http/call';
import {inMatchingOrder} from './shared/http/route';
import {serveRoute} from './shared/http/serveRoute';
import {Refusal} from './shared/refusals/Refusal';
import {toRefusal} from './shared/refusals/toRefusal';
import type {Services} from './shared/services';

const BUSY_RETRY_SECONDS = 2;

const refuse = ({status, body}: Refusal) => {
  const seconds = status === 503 ? BUSY_RETRY_SECONDS : Number(body.values?.minutes ?? 1) * 60;
  return jsonResponse(
    {status, body: JSON.stringify(body)},
    status === 429 || status === 503 ? {'retry-after': String(seconds)} : {},
  );
};

export const createApp = (services: Services) => {
  const {logger} = services;
  const app = new Hono<HttpEnv>();

  // Only the route's pattern is logged: a real path or query can hold a name or a link's key.
  app.use(async (http, next) => {
    const startedAt = performance.now();
    await next();
    const ms = Math.round(performance.now() - startedAt);
    logger.info(
      {method: http.req.method, route: routePath(http), status: http.res.status, ms},
      'request',
    );
  });

  const routes = inMatchingOrder(ROUTES);
  for (const route of routes) {
    app.on(route.method, route.path, serveRoute(route, services));
  }

  let description: object | undefined;
  app.get('/openapi.json', async http => {
    description ??= (await import('./shared/http/describeApi')).describeApi(routes);
    return http.json(description);
  });
  app.on('get', ['/', '/app'], http => http.redirect('/app/'));

  app.notFound(() => refuse(new Refusal(404, 'route_unknown')));
  app.onError((error, http) => {
    const refusal = toRefusal(error);
    if (!refusal) {
      logger.error({route: routePath(http), error}, 'request failed');
    } else if (isTransient(error)) {
      logger.warn({route: routePath(http), error}, 'database unavailable');
    }
    return refuse(refusal ?? new Refusal(500, 'server_fault'));
  });
  return app;
};
