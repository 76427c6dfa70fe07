import axios from 'axios';
import type {AxiosResponse} from 'axios';

import {CACHE_VERSION_HEADER} from '../../../contract/cacheVersion';
import type {Device} from '../../shared/device/device';
import type {ApiError} from './apiError';
import {moveLinkKey, moveSearchText} from './moveToHeaders';
import type {ApiRequest, Http} from './request';

export const TIMEOUT_MS = 15_000;

type HttpOptions = {
  device: Pick<Device, 'serverUrl' | 'httpAdapter' | 'decodeUtf8'>;
  getToken: () => string | undefined;
  onAnswer: (serverTime: number) => void;
  onUnreachable: () => void;
  onWriteTaken: (token: string, doneAt: string) => void;
  onSessionEnd: (token: string) => void;
};

const toForm = ({body = {}, file}: ApiRequest) => {
  const form = new FormData();
  Object.entries(body)
    .filter(([, value]) => value !== undefined && value !== null)
    .forEach(([name, value]) => form.append(name, String(value)));
  file?.appendTo(form, 'file');
  return form;
};

/** Aborts a request that makes no progress for `timeoutMs`. */
const watchForStall = ({signal: callerSignal, timeoutMs = TIMEOUT_MS}: ApiRequest) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  callerSignal?.addEventListener('abort', abort);
  return {
    signal: controller.signal,
    postpone: () => {
      clearTimeout(timer);
      timer = setTimeout(abort, timeoutMs);
    },
    stop: () => {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', abort);
    },
  };
};

const readFileName = (disposition = '') =>
  decodeURIComponent(/filename\*?=(?:UTF-8''|")([^"]+)/.exec(disposition)?.[1] ?? '');

const readData = (
  {status, data, headers}: AxiosResponse,
  {wantsFile}: ApiRequest,
  {decodeUtf8}: HttpOptions['device'],
) => {
  if (!wantsFile) {
    return data === '' ? null : data;
  }
  const bytes = new Uint8Array(data);
  return status < 400
    ? {bytes, mimeType: headers['content-type'], name: readFileName(headers['content-disposition'])}
    : JSON.parse(decodeUtf8(bytes));
};

export const createHttp = (options: HttpOptions): Http => {
  const {device, getToken, onAnswer, onUnreachable, onWriteTaken, onSessionEnd} = options;
  const client = axios.create({
    baseURL: device.serverUrl,
    adapter: device.httpAdapter,
    allowAbsoluteUrls: false,
    validateStatus: null,
    // There are no cookies, and looking for one would delay every request.
    withXSRFToken: false,
  });

  return async request => {
    const {path, method, params, body, file, wantsFile, onProgress} = request;
    const token = request.isPublic ? undefined : getToken();
    const {path: url, token: bearer = token} = moveLinkKey(path);
    const search = moveSearchText(params);
    const stall = watchForStall(request);
    const response = await client
      .request({
        url,
        method,
        params: search.params,
        data: file ? toForm(request) : body,
        headers: {
          Authorization: bearer && `Bearer ${bearer}`,
          ...search.headers,
          'Idempotency-Key': request.idempotencyKey,
          'X-Done-At': request.doneAt,
          'X-Purpose': request.isCopy ? 'copy' : undefined,
          'If-None-Match': request.etag,
          ...(file && {'Content-Type': 'multipart/form-data'}),
        },
        responseType: wantsFile ? 'arraybuffer' : undefined,
        signal: stall.signal,
        onDownloadProgress: stall.postpone,
        onUploadProgress:
          file &&
          (({progress = 0}) => {
            stall.postpone();
            onProgress?.(progress);
          }),
      })
      .catch(() => undefined)
      .finally(stall.stop);

    // A proxy's error page or a Wi-Fi sign-in page is not the server's answer.
    const serverTime = response?.headers['x-server-time'];
    if (!response || !serverTime) {
      if (request.signal?.aborted) {
        throw {status: null, code: 'cancelled'} satisfies ApiError;
      }
      onUnreachable();
      throw {status: null, code: stall.signal.aborted ? 'timed_out' : 'offline'} satisfies ApiError;
    }
    onAnswer(Date.parse(serverTime));

    const {status, headers} = response;
    const data = readData(response, request, device);
    if (status < 400) {
      if (token && request.idempotencyKey && request.doneAt) {
        onWriteTaken(token, request.doneAt);
      }
      return {status, data, etag: headers.etag, cacheVersion: headers[CACHE_VERSION_HEADER]};
    }
    if (token && status === 401 && data?.code === 'session_expired') {
      onSessionEnd(token);
    }
    throw {code: 'server_fault', ...data, status} satisfies ApiError;
  };
};
