import {hash} from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import {buffer} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {AwsV4Signer} from 'aws4fetch';

import type {FileStore} from './fileStore';

const MIB = 1024 ** 2;
// Each piece is a request of its own, so a slow reader holds nothing open at the store.
const PIECE_BYTES = MIB;
const TIMEOUT_MS = 10_000;
const EXTRA_MS_PER_MIB = 1000;
const RETRY_DELAYS_MS = [100, 500];
const EMPTY_SHA256 = hash('sha256', '');

type S3Options = {
  /** The bucket's own address. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  clock: () => Date;
  timeoutMs?: number;
};

/** Unlike `fetch`, this sends an upload's memory without copying it. It follows no redirect. */
const exchange = async (url: string, options: http.RequestOptions, body?: Buffer) => {
  const request = (url.startsWith('https:') ? https : http).request(url, options);
  try {
    const response = await new Promise<http.IncomingMessage>((resolve, reject) =>
      request.on('response', resolve).on('error', reject).end(body),
    );
    const {statusCode: status = 0, headers} = response;
    return {status, range: headers['content-range'], bytes: await buffer(response)};
  } finally {
    // After an early answer it would go on sending memory that the upload has given back.
    request.destroy();
  }
};

const refused = (code: number | string) =>
  Object.assign(new Error(`The file store refused (${code})`), {code});

export const createS3Store = (options: S3Options): FileStore => {
  const {url: address, clock, timeoutMs = TIMEOUT_MS, ...keys} = options;
  const bucketUrl = new URL(address).href.replace(/\/$/, '');

  const send = async (method: string, fileId: string, headers = {}, body?: Buffer) => {
    // Stores that keep a folder for each prefix slow down with millions of files in one.
    const url = `${bucketUrl}/files/${fileId.slice(0, 2)}/${fileId}`;
    const signed = await new AwsV4Signer({
      ...keys,
      service: 's3',
      method,
      url,
      headers: {'x-amz-content-sha256': EMPTY_SHA256, ...headers},
      datetime: clock()
        .toISOString()
        .replace(/[:-]|\.\d+/g, ''),
    }).sign();
    const extraMs = Math.floor((body?.length ?? 0) / MIB) * EXTRA_MS_PER_MIB;
    const signal = AbortSignal.timeout(timeoutMs + extraMs);
    const attempt = () =>
      exchange(url, {method, headers: Object.fromEntries(signed.headers), signal}, body);

    for (const delayMs of RETRY_DELAYS_MS) {
      const answer = await attempt().catch(error =>
        signal.aborted ? Promise.reject(error) : null,
      );
      if (answer && answer.status < 500) {
        return answer;
      }
      await sleep(delayMs);
    }
    return attempt();
  };

  const read: FileStore['read'] = async ({fileId, fileSize}, start) => {
    const length = Math.min(PIECE_BYTES, fileSize - start);
    const span = `${start}-${start + length - 1}`;
    const {status, range, bytes} = await send('GET', fileId, {range: `bytes=${span}`});
    if (status === 404 || status === 416) {
      return null;
    }
    if (status >= 300) {
      throw refused(status);
    }
    const isAskedSpan = range ? range === `bytes ${span}/${fileSize}` : length === fileSize;
    return isAskedSpan && bytes.length === length ? bytes : null;
  };

  return {
    read,
    put: async (file, bytes) => {
      const headers = {
        'content-type': 'application/octet-stream',
        'x-amz-content-sha256': file.sha256,
      };
      const {status} = await send('PUT', file.fileId, headers, bytes);
      if (status >= 300) {
        throw refused(status);
      }
      // A wrong address may lead to something that answers 200 and keeps nothing.
      if (!(await read(file, file.fileSize - 1))) {
        throw refused('NOT_KEPT');
      }
    },
    remove: async fileId => {
      const {status} = await send('DELETE', fileId);
      if (status >= 300 && status !== 404) {
        throw refused(status);
      }
    },
  };
};
