import {serverBusy} from '../refusals/Refusal';
import type {Tenant} from './tenant';

// A turn is about a millisecond of this process's time. A busy clinic needs two or three a second.
const TURN_GAP_MS = 20;
export const SAVED_TURNS = 250;
// A client that waits for each answer leaves gaps of its own, so its requests cost less.
const LONE_REQUEST_SHARE = 0.25;
const BYTES_PER_TURN = 100_000;
const FREE_STREAMS = 50;
const STREAMS_PER_TURN = 10;
const WORKING_MS = 60_000;
// Shorter than the app waits for an answer.
const MAX_WAIT_MS = 10_000;

type Account = {running: number; spentUntil: number};

const pause = (ms: number) =>
  new Promise(resolve => (ms > 0 ? setTimeout(resolve, ms).unref() : setImmediate(resolve)));

const isClinic = (tenant: Tenant) => tenant.startsWith('clinic:');

/**
 * Shares out the one thread that serves every request. While another clinic is working, a clinic or
 * centre that has used up its saved turns gets new ones at a steady pace.
 */
export const createPacer = () => {
  const accounts = new Map<Tenant, Account>();
  const latest = {clinic: '', at: -Infinity, otherClinicAt: -Infinity};

  // Addresses are many and shared, so none keeps an account.
  const accountOf = (tenant: Tenant) => {
    const account = accounts.get(tenant) ?? {running: 0, spentUntil: -Infinity};
    if (isClinic(tenant) || tenant.startsWith('centre:')) {
      accounts.set(tenant, account);
    }
    return account;
  };

  const noteWork = (clinic: Tenant) => {
    latest.otherClinicAt = clinic === latest.clinic ? latest.otherClinicAt : latest.at;
    latest.clinic = clinic;
    latest.at = performance.now();
  };

  /** Returns the wait until these turns are due. */
  const spend = (tenant: Tenant, turns: number) => {
    const [account, now] = [accountOf(tenant), performance.now()];
    const otherAt = tenant === latest.clinic ? latest.otherClinicAt : latest.at;
    const from = Math.max(account.spentUntil, now - SAVED_TURNS * TURN_GAP_MS);
    const dueAt = from + turns * TURN_GAP_MS;
    account.spentUntil = now - otherAt < WORKING_MS ? dueAt : Math.min(dueAt, now);
    return account.spentUntil - now;
  };

  const run = async <Result>(tenant: Tenant, request: () => Promise<Result>, turns = 1) => {
    const account = accountOf(tenant);
    if (isClinic(tenant)) {
      noteWork(tenant);
    }
    if (account.spentUntil - performance.now() > MAX_WAIT_MS) {
      throw serverBusy();
    }
    const waitMs = spend(tenant, account.running++ > 0 ? turns : turns * LONE_REQUEST_SHARE);
    try {
      if (waitMs > 0) {
        await pause(waitMs);
      }
      return await request();
    } finally {
      account.running--;
    }
  };

  // Every turn is spent first, so that the next write waits until this event has gone out.
  const sendInSlices = async <Stream>(
    tenant: Tenant,
    streams: Stream[],
    send: (slice: Stream[]) => unknown,
  ) => {
    send(streams.splice(0, FREE_STREAMS));
    const turns = Math.ceil(streams.length / STREAMS_PER_TURN);
    // A centre's events are caused by its clinics, so it is not charged for them.
    const nextDue = () => performance.now() + (isClinic(tenant) ? spend(tenant, 1) : 0);
    for (const dueAt of Array.from({length: turns}, nextDue)) {
      await pause(dueAt - performance.now());
      send(streams.splice(0, STREAMS_PER_TURN));
    }
  };

  /** Sends to each tenant's first streams at once, and to the rest in its turns. */
  const fanOut = <Stream extends {tenant: Tenant}>(
    streams: Stream[],
    send: (slice: Stream[]) => unknown,
  ) => {
    for (const tenant of new Set(streams.map(stream => stream.tenant))) {
      const own = streams.filter(stream => stream.tenant === tenant);
      void sendInSlices(tenant, own, send);
    }
  };

  return {
    run,
    spend,
    fanOut,
    countReply: (tenant: Tenant, bytes: number) => {
      spend(tenant, Math.floor(bytes / BYTES_PER_TURN));
    },
  };
};

export type Pacer = ReturnType<typeof createPacer>;
