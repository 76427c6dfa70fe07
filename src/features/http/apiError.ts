import type {RefusalBody} from '../../../contract/schemas/common';
import type {Warning} from '../../../contract/schemas/prescriptions';
import {StorageError} from '../../shared/device/storage';

/** Every failed read, write or save. `status` is null when the server gave no answer. */
export type ApiError = Partial<RefusalBody> & {status: number | null; code: string};

export const isApiError = (error: unknown): error is ApiError =>
  typeof error === 'object' && error !== null && 'status' in error && 'code' in error;

export const toApiError = (error: unknown): ApiError => {
  if (isApiError(error)) {
    return error;
  }
  return {
    status: null,
    code: error instanceof StorageError ? `storage_${error.fault}` : 'unexpected',
  };
};

export const isUnreachable = (error: unknown) =>
  isApiError(error) && (error.code === 'offline' || error.code === 'timed_out');

/** Whether the same request may succeed later. */
export const isTransient = (error: ApiError) =>
  isUnreachable(error) ||
  error.status === 408 ||
  error.status === 429 ||
  (error.status ?? 0) >= 500 ||
  error.code === 'upload_cut_off';

/** The safety warnings for which the server refused a write. */
export const warningsOf = (error?: ApiError) => (error?.warnings ?? []) as Warning[];
