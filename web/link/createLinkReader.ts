import type {LinkReply} from '../../src/features/api/waitingRoom/linkHost';
import type {ApiError} from '../../src/features/http/apiError';
import {moveLinkKey} from '../../src/features/http/moveToHeaders';
import {createSignal} from '../../src/shared/device/subscriptions';

const TIMEOUT_MS = 15_000;

const fetchReply = async (linkPath: string) => {
  const {path, token} = moveLinkKey(linkPath);
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(path, {
      headers: {Authorization: `Bearer ${token}`},
      cache: 'no-store',
      signal: request.signal,
    });
    return {response, data: await response.json()};
  } catch {
    return {};
  } finally {
    clearTimeout(timer);
  }
};

/** Reads a link's page without the app's HTTP client, and starts on `firstPath` at once. */
export const createLinkReader = (firstPath: string) => {
  const clockOffsetMs = createSignal(0);

  const ask = async (path: string): Promise<LinkReply> => {
    const {response, data} = await fetchReply(path);
    // A proxy's error page or a Wi-Fi sign-in page is not the server's answer.
    const serverTime = response?.headers.get('x-server-time');
    if (!response || !serverTime) {
      throw {status: null, code: 'offline'} satisfies ApiError;
    }
    clockOffsetMs.set(Date.parse(serverTime) - Date.now());
    if (!response.ok) {
      throw {code: 'server_fault', ...data, status: response.status} satisfies ApiError;
    }
    return data;
  };

  let first: Promise<LinkReply> | undefined = ask(firstPath);
  // A failure is reported when the page asks for this answer.
  const firstRead = first.catch(() => undefined);

  const read = (path: string) => {
    const answer = (path === firstPath && first) || ask(path);
    first = undefined;
    return answer;
  };
  return {read, firstRead, clockOffsetMs};
};
