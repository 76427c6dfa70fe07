import {serverBusy} from '../refusals/Refusal';
import type {Tenant} from './tenant';

export type Claim = {
  tenant: Tenant;
  /** How much of the capacity it takes, 1 by default. */
  weight?: number;
  /** Gives up its place in the queue. */
  signal?: AbortSignal;
};

type Options = {
  capacity: number;
  /** Lowers what a tenant may hold. */
  limitOf?: (tenant: Tenant) => number;
  maxWaitMs?: number;
  /** For each tenant. */
  maxWaiting?: number;
};

type Release = () => void;
type Waiter = {claim: Claim; admit: () => void};

/**
 * Shares out something scarce. A tenant gets more only while its total would fit in what is free, so
 * the first can take about half, the next a quarter, and some is left for whoever comes later. Those
 * who wait take turns. Waiting too long, or behind too many of one's own, is refused with 503.
 */
export const createFairShare = (options: Options) => {
  const {capacity, limitOf = () => capacity, maxWaitMs = 30_000, maxWaiting = 100} = options;
  const held = new Map<Tenant, number>();
  /** In the order of their turns. */
  const queues = new Map<Tenant, Set<Waiter>>();
  let free = capacity;

  const fits = ({tenant, weight = 1}: Claim) =>
    (held.get(tenant) ?? 0) + weight <= Math.min(free, limitOf(tenant));

  const count = (tenant: Tenant, weight: number) => {
    const total = (held.get(tenant) ?? 0) + weight;
    free -= weight;
    if (total > 0) {
      held.set(tenant, total);
    } else {
      held.delete(tenant);
    }
  };

  const admitWaiting = () => {
    for (const [tenant, queue] of queues) {
      const [first] = queue;
      if (free === 0) {
        return;
      }
      if (first && fits(first.claim)) {
        // It goes to the back, where this loop meets it again.
        queues.delete(tenant);
        queues.set(tenant, queue);
        first.admit();
      }
    }
  };

  const grant = ({tenant, weight = 1}: Claim): Release => {
    let isHeld = true;
    count(tenant, weight);
    return () => {
      if (isHeld) {
        isHeld = false;
        count(tenant, -weight);
        admitWaiting();
      }
    };
  };

  const wait = (claim: Claim) =>
    new Promise<Release>((resolve, reject) => {
      const {tenant, signal} = claim;
      const queue = queues.get(tenant) ?? new Set();
      if (queue.size >= maxWaiting || signal?.aborted) {
        throw serverBusy();
      }
      const leave = () => {
        clearTimeout(deadline);
        signal?.removeEventListener('abort', refuse);
        queue.delete(waiter);
        if (queue.size === 0) {
          queues.delete(tenant);
        }
      };
      const refuse = () => {
        leave();
        reject(serverBusy());
      };
      const admit = () => {
        leave();
        resolve(grant(claim));
      };
      const waiter = {claim, admit};
      const deadline = setTimeout(refuse, maxWaitMs);
      signal?.addEventListener('abort', refuse);
      queues.set(tenant, queue.add(waiter));
    });

  /** Undefined if it would have to wait. */
  const tryTake = (claim: Claim) =>
    !queues.has(claim.tenant) && fits(claim) ? grant(claim) : undefined;

  const take = (claim: Claim) => tryTake(claim) ?? wait(claim);

  const run = async <Result>(claim: Claim, task: () => Promise<Result>) => {
    const release = await take(claim);
    try {
      return await task();
    } finally {
      release();
    }
  };

  return {
    run,
    take,
    tryTake,
    /** Call it when `limitOf` has risen. */
    admitWaiting,
    hasWaiting: () => queues.size > 0,
  };
};
