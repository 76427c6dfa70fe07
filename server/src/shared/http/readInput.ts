import {bodyLimit} from 'hono/body-limit';

import {Refusal} from '../refusals/Refusal';
import {validate} from '../refusals/validate';
import {compiled} from './compiled';
import {readParams, readQuery} from './readAddress';
import {readUpload} from './readUpload';
import type {Http} from './call';
import type {Route, RouteInput} from './route';

const MAX_JSON_KB = 256;
const MAX_JSON_BYTES = MAX_JSON_KB * 1024;

const refuseSize = () => {
  throw new Refusal(413, 'body_too_large', {values: {limit: MAX_JSON_KB}});
};

const limitWhileReading = bodyLimit({maxSize: MAX_JSON_BYTES, onError: refuseSize});

const readJson = async (http: Http): Promise<unknown> => {
  const declaredBytes = http.env.incoming.headers['content-length'];
  // The limiter builds a slow web stream, which a body that declares its size does not need.
  if (declaredBytes === undefined) {
    await limitWhileReading(http, async () => {});
  } else if (Number(declaredBytes) > MAX_JSON_BYTES) {
    refuseSize();
  }
  try {
    return JSON.parse((await http.req.text()) || '{}');
  } catch {
    throw new Refusal(400, 'json_invalid');
  }
};

export const validateAddress = (route: Route, params: unknown, query: unknown) => ({
  params: route.params && validate(compiled(route.params), params),
  query: route.query && validate(compiled(route.query), query),
});

export const readInput = async (
  route: Route,
  http: Http,
  fileMemory?: ArrayBuffer,
): Promise<RouteInput> => {
  const address = validateAddress(route, readParams(http), readQuery(http));
  const upload = fileMemory && (await readUpload(http.env.incoming, fileMemory));
  const body =
    route.body && validate(compiled(route.body), upload?.fields ?? (await readJson(http)));
  return {...address, body, file: upload?.file};
};
