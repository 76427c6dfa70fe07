import {hash, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer, request as sendRequest} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {AwsV4Signer} from 'aws4fetch';

import {createS3Store} from '../../server/src/shared/files/s3Store';
import {realClock} from './setClock';
import {startSeaweedFs} from './startSeaweedFs';

const BUCKET = 'turnwell';

const isSignedWith = async (keys, {method, url, headers}) => {
  const signer = new AwsV4Signer({
    ...keys,
    service: 's3',
    method,
    url: `http://${headers.host}${url}`,
    headers: {'x-amz-content-sha256': headers['x-amz-content-sha256']},
    datetime: headers['x-amz-date'],
  });
  return headers.authorization === (await signer.authHeader());
};

/** The three S3 calls that Turnwell makes, in memory. */
const createStandIn = keys => {
  const objects = new Map();
  return async request => {
    const {method, url, headers, body} = request;
    if (!(await isSignedWith(keys, request))) {
      return {status: 403};
    }
    if (hash('sha256', body) !== headers['x-amz-content-sha256']) {
      return {status: 400};
    }
    if (method === 'PUT') {
      objects.set(url, body);
      return {status: 200};
    }
    if (method === 'DELETE') {
      objects.delete(url);
      return {status: 204};
    }
    const object = objects.get(url);
    if (!object) {
      return {status: 404};
    }
    const [first, last] = headers.range.match(/\d+/g).map(Number);
    return {
      status: 206,
      headers: {'content-range': `bytes ${first}-${last}/${object.length}`},
      body: object.subarray(first, last + 1),
    };
  };
};

const forwardTo =
  port =>
  async ({method, url: path, headers, body}) => {
    const options = {host: '127.0.0.1', port, method, path, headers, agent: false};
    const response = await new Promise((resolve, reject) =>
      sendRequest(options, resolve).on('error', reject).end(body),
    );
    return {status: response.statusCode, headers: response.headers, body: await buffer(response)};
  };

/**
 * A bucket in SeaweedFS if `SEAWEEDFS_PATH` names its program, and otherwise in a stand-in. Set
 * `intercept` to `(request, pass) => answer` to make it sick; if that throws, the connection is cut.
 */
export const openBucket = async () => {
  const keys = {region: 'us-east-1', accessKeyId: 'test', secretAccessKey: randomUUID()};
  const {SEAWEEDFS_PATH} = process.env;
  const real = SEAWEEDFS_PATH ? await startSeaweedFs(SEAWEEDFS_PATH, BUCKET, keys) : null;
  const pass = real ? forwardTo(real.port) : createStandIn(keys);

  const server = createServer({keepAliveTimeout: 0}, async (incoming, response) => {
    try {
      const {method, url, headers} = incoming;
      const request = {method, url, headers, body: await buffer(incoming)};
      bucket.requests.push({method, url});
      const answer = await (bucket.intercept ?? pass)(request, pass);
      response.writeHead(answer.status, answer.headers).end(answer.body);
    } catch {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/${BUCKET}`;

  const bucket = {
    requests: [],
    intercept: null,
    settings: {
      FILE_STORE_URL: url,
      FILE_STORE_ACCESS_KEY: keys.accessKeyId,
      FILE_STORE_SECRET_KEY: keys.secretAccessKey,
    },
    // SeaweedFS holds writes back for about 15 seconds after it starts.
    createStore: changes =>
      createS3Store({url, ...keys, clock: realClock, timeoutMs: 60_000, ...changes}),
    /** The store does what it is asked, but its answers wait until `release`. */
    holdAnswers: () => {
      const held = [];
      bucket.intercept = async request => {
        const answer = await pass(request);
        return new Promise(resolve => held.push(other => resolve(other ?? answer)));
      };
      const release = otherAnswer => {
        bucket.intercept = otherAnswer ? () => otherAnswer : null;
        held.forEach(answer => answer(otherAnswer));
      };
      return {held, release};
    },
    close: async () => {
      server.close().closeAllConnections();
      await real?.stop();
    },
  };
  return bucket;
};
