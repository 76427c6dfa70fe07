import {millisecondsToSeconds} from 'date-fns/millisecondsToSeconds';
import {generateCookie, getCookie} from 'hono/cookie';

import {newSecret} from '../../../shared/access/secrets';
import type {AnyCall} from '../../../shared/http/call';
import {deviceKeyStore, KNOWN_DEVICE_MS} from '../userKeys';

const COOKIE = 'turnwell_device';

/** The device's key, if this user has signed in on it. It opens nothing: it only has its own tries. */
export const findKnownDevice = async (call: AnyCall, userId: string) => {
  const key = getCookie(call.http, COOKIE);
  return key && (await deviceKeyStore.has(call, userId, key)) ? key : undefined;
};

/** Everyone at a shared computer has the same key. */
export const rememberDevice = async (call: AnyCall, userId: string) => {
  const key = await deviceKeyStore.add(call, userId, getCookie(call.http, COOKIE) || newSecret());
  const cookie = generateCookie(COOKIE, key, {
    httpOnly: true,
    sameSite: 'Strict',
    secure: call.services.publicUrl.startsWith('https:'),
    maxAge: millisecondsToSeconds(KNOWN_DEVICE_MS),
  });
  call.http.env.outgoing.setHeader('set-cookie', cookie);
};
