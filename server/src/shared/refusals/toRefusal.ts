import {databaseErrorOf, EXCLUSION_VIOLATION, isTransient} from '../database/errors';
import {accessDenied, Refusal, serverBusy} from './Refusal';

const DATA_EXCEPTION_CLASS = '22';
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

/** Null for an error that is a fault in the server. */
export const toRefusal = (error: unknown) => {
  if (error instanceof Refusal) {
    return error;
  }
  if (isTransient(error)) {
    return serverBusy();
  }
  const code = databaseErrorOf(error)?.code;
  if (code === FOREIGN_KEY_VIOLATION) {
    return accessDenied();
  }
  if (code === UNIQUE_VIOLATION || code === EXCLUSION_VIOLATION) {
    return new Refusal(409, 'conflict');
  }
  return code?.startsWith(DATA_EXCEPTION_CLASS) ? new Refusal(400, 'invalid') : null;
};
