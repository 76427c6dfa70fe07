import {millisecondsInDay} from 'date-fns/constants';

/** After this the server forgets an idempotency key, and could not tell a replay from a new write. */
export const KEY_LIFETIME_MS = 30 * millisecondsInDay;
