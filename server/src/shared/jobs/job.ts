import type {Services} from '../services';

/** How many jobs of each channel one server runs at once. A full channel delays no other. */
export const CHANNEL_SLOTS = {codes: 4, texts: 8, mail: 4, background: 4};

/** Work that is queued with a write, runs after it commits, and is retried until it succeeds. It may run twice. */
export type Job<Payload> = {
  name: string;
  /** `background` by default. */
  channel?: keyof typeof CHANNEL_SLOTS;
  /** Retries back off: 6 tries span four minutes, and the default of 25 spans four days. */
  maxAttempts?: number;
  run: (services: Services, payload: Payload, attempt: number) => Promise<void>;
};

/** Part of each message's payload: it is not sent after this. */
export type Expiring = {expiresAt: string};

/** Does whatever is due by the injected clock. It runs each minute, and must be idempotent. */
export type Sweep = (services: Services) => Promise<void>;
