import type {EndpointName} from '../../../contract/endpoints/endpoints';
import {toApiError} from '../http/apiError';
import {toRequest} from '../http/request';
import type {ApiRequest, DataOf, FlagsOf, InputOf, OptionalArgument} from '../http/request';
import {useAppDispatch} from '../redux/hooks';
import type {AppThunk} from '../redux/storeTypes';
import {invalidateTags} from './api';
import type {Tag} from './tags';

type RequestOptions = {refreshes?: readonly Tag[] | 'everything'; timeoutMs?: number};
type Upload = Pick<ApiRequest, 'file' | 'onProgress' | 'signal'>;

/** Declares a request that is sent at once, never queued. Its input and reply stay out of the store. */
export const defineRequest =
  <Name extends EndpointName>(
    name: Name,
    ...[options]: OptionalArgument<RequestOptions & FlagsOf<Name>>
  ) =>
  (input: InputOf<Name>, upload?: Upload): AppThunk<Promise<DataOf<Name>>> =>
  (dispatch, _getState, {http, member}) => {
    const {refreshes = [], ...flags}: RequestOptions = options ?? {};
    const tags = refreshes === 'everything' ? (member?.tagTypes ?? []) : refreshes;
    return http({...toRequest(name, input), ...flags, ...upload})
      .then(
        ({data}) => data,
        error => Promise.reject(toApiError(error)),
      )
      .finally(() => dispatch(invalidateTags(tags)));
  };

/** The result resolves with the reply, or rejects with an `ApiError`. */
export const useRequest = <Inputs extends unknown[], Reply>(
  request: (...inputs: Inputs) => AppThunk<Reply>,
) => {
  const dispatch = useAppDispatch();
  return (...inputs: Inputs) => dispatch(request(...inputs));
};
