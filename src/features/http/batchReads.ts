import axios from 'axios';
import DataLoader from 'dataloader';

import {MAX_READS_IN_BATCH} from '../../../contract/batchLimit';
import type {ApiError} from './apiError';
import {moveSearchText} from './moveToHeaders';
import {type ApiRequest, type Http, toRequest} from './request';

const GATHER_MS = 20;

const hasSearchText = ({params}: ApiRequest) =>
  Object.keys(moveSearchText(params).headers).length > 0;

const toBatchedRead = ({path, params, etag, isCopy}: ApiRequest) => ({
  url: axios.getUri({url: path, params: moveSearchText(params).params}),
  etag,
  isCopy,
});

/** Sends the reads that start together as one request, and equal ones once. Each gets its own reply. */
export const batchReads = (http: Http): Http => {
  const sendTogether = async (requests: readonly ApiRequest[]) => {
    if (requests.length === 1) {
      return Promise.all(requests.map(http));
    }
    const reads = requests.map(toBatchedRead);
    const {data, cacheVersion} = await http(
      toRequest('GET /batch', {reads: JSON.stringify(reads)}),
    );
    return data.items.map(({status, etag, body}) => ({
      status,
      etag,
      cacheVersion,
      data: body && JSON.parse(body),
    }));
  };
  const batch = new DataLoader(sendTogether, {
    cacheKeyFn: request => JSON.stringify(toBatchedRead(request)),
    maxBatchSize: MAX_READS_IN_BATCH,
    batchScheduleFn: send => {
      setTimeout(() => {
        batch.clearAll();
        send();
      }, GATHER_MS);
    },
  });

  return async <Reply>(request: ApiRequest<Reply>) => {
    if (!request.mayBeBatched || hasSearchText(request)) {
      return http(request);
    }
    const {data, ...reply} = await batch.load(request);
    if (request.signal?.aborted) {
      throw {status: null, code: 'cancelled'} satisfies ApiError;
    }
    if (reply.status >= 400) {
      throw {...(data as ApiError), status: reply.status} satisfies ApiError;
    }
    return {...reply, data: data as Reply};
  };
};
