import {dateAt} from '../../../contract/rules/calendar';
import {KEY_LIFETIME_MS} from '../../../contract/rules/keyLifetime';
import {isTransient, toApiError, type ApiError} from '../http/apiError';
import {clinicToday, serverNow} from '../clock/serverTime';
import {toRequest} from '../http/request';
import type {MemberScope} from '../session/memberScope';
import {selectWrites, uploadMoved} from './outboxSlice';
import {readFile} from './savedFile';
import type {QueuedWrite} from './write';

export type Outcome =
  | {status: 'sent'; reply: unknown}
  | {status: 'waiting' | 'refused' | 'held'; error: ApiError}
  | {status: 'dropped'; error: ApiError};

const checkAge = async ({store, http}: MemberScope, write: QueuedWrite) => {
  const state = store.getState();
  const queuedAt = Date.parse(write.queuedAt);
  const isFromEarlierDay =
    dateAt(queuedAt, state.session.clinic?.utcOffsetMin) < clinicToday(state);
  if (write.onEarlierDay && isFromEarlierDay) {
    // If only its reply was lost, it has already happened, and a replay fetches that reply.
    const {data} = await http(toRequest('GET /writes/:key', {key: write.key}));
    if (!data.isReceived) {
      const status = write.onEarlierDay === 'drop' ? 'dropped' : 'held';
      return {status, error: {status: null, code: 'write_from_earlier_day'}} satisfies Outcome;
    }
  }
  return serverNow(state) - queuedAt >= KEY_LIFETIME_MS
    ? ({status: 'held', error: {status: null, code: 'write_too_old'}} satisfies Outcome)
    : undefined;
};

const send = async ({store, device, vault, http}: MemberScope, write: QueuedWrite) => {
  const {key, method, path, body, queuedAt} = write;
  const request = {method, path, body, idempotencyKey: key, doneAt: queuedAt};
  if (!write.file) {
    return http(request);
  }
  const content = await readFile(vault, key, write.file);
  if (!content) {
    throw {status: null, code: 'write_unreadable'} satisfies ApiError;
  }
  const file = await device.files.fromBytes(content);
  const onProgress = (share: number) => store.dispatch(uploadMoved({key, share}));
  onProgress(0);
  return http({...request, file, onProgress}).finally(() => {
    store.dispatch(uploadMoved(null));
    void file.release();
  });
};

const isDoneAlready = ({store}: MemberScope, {isDoneIfReplied: fields}: QueuedWrite) =>
  fields &&
  selectWrites(store.getState()).some(({reply}) =>
    Object.entries(fields).every(
      ([name, value]) => (reply as typeof fields | null)?.[name] === value,
    ),
  );

/** Makes one try, and says what should become of the write. */
export const deliver = async (scope: MemberScope, write: QueuedWrite): Promise<Outcome> => {
  if (isDoneAlready(scope, write)) {
    return {status: 'sent', reply: undefined};
  }
  try {
    const tooOld =
      write.isConfirmed || write.isSafeToRepeat ? undefined : await checkAge(scope, write);
    return tooOld ?? {status: 'sent', reply: (await send(scope, write)).data};
  } catch (thrown) {
    const error = toApiError(thrown);
    if (isTransient(error) || error.status === 401) {
      return {status: 'waiting', error};
    }
    const isDropped = !write.title || (error.status === 409 && write.onConflict === 'yield');
    return {status: isDropped ? 'dropped' : 'refused', error};
  }
};
