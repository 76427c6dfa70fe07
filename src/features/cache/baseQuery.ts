import type {BaseQueryFn} from '@reduxjs/toolkit/query';

import {type ApiError, toApiError} from '../http/apiError';
import type {ApiRequest} from '../http/request';
import type {Services} from '../redux/services';
import type {SaveOptions} from './createReplyStore';

export type ReadMeta = {isFromDevice?: boolean};

export type Read = ApiRequest & SaveOptions;
type CacheState = {
  api: {queries: Record<string, {data?: unknown} | undefined>};
  health: {isReachable: boolean | null};
};

export const baseQuery: BaseQueryFn<Read, unknown, ApiError, object, ReadMeta> = async (
  read,
  {extra, signal, forced, queryCacheKey = '', getState},
) => {
  const {http, member} = extra as Services;
  const request = {...read, signal, mayBeBatched: forced};
  try {
    if (!member || read.isPublic || read.wantsFile) {
      return {data: (await http(request)).data};
    }
    const {api, health} = getState() as CacheState;
    const {data, isFromDevice} = await member.replies.read(request, {
      isSaved: !(read.params?.q || read.params?.cursor),
      ...read,
      isShown: api.queries[queryCacheKey]?.data !== undefined,
      isOnline: health.isReachable === true,
    });
    return {data, meta: {isFromDevice}};
  } catch (error) {
    return {error: toApiError(error)};
  }
};
