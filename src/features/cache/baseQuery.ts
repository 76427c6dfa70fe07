import type {BaseQueryFn} from '@reduxjs/toolkit/query';

import type {Services} from '../redux/services';
import {toApiError} from '../http/apiError';
import type {ApiError} from '../http/apiError';
import type {ApiRequest} from '../http/request';

/** Reads are saved on the device, except searches, later pages and those that opt out here. */
type ReadOptions = {isSaved?: boolean};

export type ReadMeta = {isFromDevice?: boolean};

type CacheState = {
  api: {queries: Record<string, {data?: unknown} | undefined>};
  health: {isReachable: boolean | null};
};

export const baseQuery: BaseQueryFn<
  ApiRequest | string,
  unknown,
  ApiError,
  ReadOptions,
  ReadMeta
> = async (target, {extra, signal, type, queryCacheKey = '', getState}, options) => {
  const {http, member} = extra as Services;
  const request: ApiRequest = {...(typeof target === 'string' ? {path: target} : target), signal};
  const {method = 'GET', params, isPublic, wantsFile} = request;
  try {
    if (!member || type === 'mutation' || method !== 'GET' || isPublic || wantsFile) {
      return {data: (await http(request)).data};
    }
    const {api, health} = getState() as CacheState;
    const {data, isFromDevice} = await member.replies.read(request, {
      isSaved: options?.isSaved ?? !(params?.q || params?.cursor),
      isShown: api.queries[queryCacheKey]?.data !== undefined,
      hasHeadStart: health.isReachable === true && !request.showsSavedAtOnce,
    });
    return {data, meta: {isFromDevice}};
  } catch (error) {
    return {error: toApiError(error)};
  }
};
