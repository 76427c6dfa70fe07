import type {Services} from '../services';

/** Work that is queued with a write, runs after it commits, and is retried until it succeeds. */
export type Job<Payload> = {
  name: string;
  /** Retries back off: 6 tries span four minutes, and the default of 25 spans four days. */
  maxAttempts?: number;
  run: (services: Services, payload: Payload, attempt: number) => Promise<void>;
};

/** Does whatever is due by the injected clock. It runs each minute, and must be idempotent. */
export type Sweep = (services: Services) => Promise<void>;
