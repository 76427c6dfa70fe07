import {createRoute, OpenAPIHono} from '@hono/zod-openapi';
import * as z from 'zod';

import {refusalSchema} from '../../../../contract/schemas/common';
import manifest from '../../../package.json';
import {keyHeader} from '../idempotency/replay';
import {doneAtHeader} from '../time/readDoneAt';
import type {Route} from './route';

const binary = z.string().meta({format: 'binary'});
const filePart = z.object({file: binary});

const describeCallers = ({allow, adminOnly}: Route) => {
  if (typeof allow === 'string') {
    return allow === 'anyone' ? 'Needs no session.' : 'Needs any session.';
  }
  return `For ${allow.join(', ')}${adminOnly ? ', with the admin flag' : ''}.`;
};

const bodyContent = ({body, upload}: Route) => {
  if (upload) {
    return {'multipart/form-data': {schema: body ? filePart.and(body) : filePart}};
  }
  return body && {'application/json': {schema: body}};
};

const replyContent = ({reply}: Route) =>
  typeof reply === 'string'
    ? {[reply]: {schema: binary}}
    : reply && {'application/json': {schema: reply}};

const describeRoute = (route: Route) => {
  const content = bodyContent(route);
  const takesKey = route.method !== 'get' && route.allow !== 'anyone' && !route.hasSecret;
  return createRoute({
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    description: describeCallers(route),
    security: route.allow === 'anyone' ? [] : [{session: []}],
    request: {
      params: route.params,
      query: route.query,
      headers: takesKey ? keyHeader.extend(doneAtHeader.shape) : undefined,
      body: content && {content},
    },
    responses: {
      [route.status ?? (route.reply ? 200 : 204)]: {
        description: 'Done',
        content: replyContent(route),
      },
      default: {description: 'Refused', content: {'application/json': {schema: refusalSchema}}},
    },
  });
};

/** What `/openapi.json` holds. */
export const describeApi = (routes: Route[]) => {
  const api = new OpenAPIHono();
  routes.forEach(route => api.openAPIRegistry.registerPath(describeRoute(route)));
  api.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  return api.getOpenAPI31Document({
    openapi: '3.1.0',
    info: {title: 'Turnwell', version: manifest.version},
  });
};
