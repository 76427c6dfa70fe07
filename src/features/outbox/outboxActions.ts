import {toApiError} from '../http/apiError';
import type {AppThunk} from '../redux/storeTypes';
import {requireMember} from '../redux/services';
import type {NewWrite, Outbox, Receipt} from './write';

const withOutbox =
  <Result>(task: (outbox: Outbox) => Promise<Result>): AppThunk<Promise<Result>> =>
  async (_dispatch, _getState, services) =>
    task(requireMember(services).outbox).catch(error => Promise.reject(toApiError(error)));

/**
 * Saves the writes to the send queue, all or none, and resolves with the first one's receipt.
 * Rejects with an `ApiError` if they could not be saved.
 */
export const enqueue = <Reply>(
  write: NewWrite<unknown, Reply>,
  ...more: Omit<NewWrite, 'file'>[]
) => withOutbox(outbox => outbox.enqueue(write, ...more) as Promise<Receipt<Reply>>);

export const retryWrite = (key: string) => withOutbox(outbox => outbox.retry(key));

export const discardWrite = (key: string) => withOutbox(outbox => outbox.discard(key));

export const sendNow = () => withOutbox(outbox => outbox.sendNow());
