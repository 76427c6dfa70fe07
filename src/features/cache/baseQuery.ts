import type {BaseQueryFn} from '@reduxjs/toolkit/query';

import {type ApiError, toApiError} from '../http/apiError';
import type {ApiRequest} from '../http/request';
import type {Services} from '../redux/services';
import type {SaveOptions} from './createReplyStore';

export type ReadMeta = {isFromDevice?: boolean};

type CacheState = {
  api: {queries: Record<string, {data?: unknown} | undefined>};
  health: {isReachable: boolean | null};
};

export const baseQuery: BaseQueryFn<
  (Partial<ApiRequest> & {path: string} & SaveOptions) | string,
  unknown,
  ApiError,
  object,
  ReadMeta
> = async (target, {extra, signal, queryCacheKey = '', getState}) => {
  const read = {method: 'GET' as const, ...(typeof target === 'string' ? {path: target} : target)};
  const {http, member} = extra as Services;
  const request = {...read, signal};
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
