import * as z from 'zod';

import {KEY_LIFETIME_MS} from '../../../../contract/rules/keyLifetime';
import {instantInput} from '../../../../contract/schemas/common';
import type {Http} from '../http/call';
import {validate} from '../refusals/validate';
import {later} from './later';

/** A shorter wait is only the network, or the error in the device's copy of the server's clock. */
const PROMPT_MS = 2000;

export const doneAtHeader = z.object({'x-done-at': instantInput.optional()});

/** Whether a write came through a device's send queue, however short its wait. */
export const wasQueued = (http: Http) => 'x-done-at' in http.env.incoming.headers;

/** When a write that waited on a device was made. It can wait no longer than its key lasts. */
export const readDoneAt = (http: Http, now: Date) => {
  const stated = validate(doneAtHeader, http.env.incoming.headers)['x-done-at'];
  const waitedMs = stated ? now.getTime() - Date.parse(stated) : 0;
  return waitedMs > PROMPT_MS ? later(now, -Math.min(waitedMs, KEY_LIFETIME_MS)) : undefined;
};
