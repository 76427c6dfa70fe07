import type {Signal} from './subscriptions';

export type StorageFault = 'full' | 'damaged';

export class StorageError extends Error {
  readonly fault: StorageFault;

  constructor(fault: StorageFault, cause?: unknown) {
    super(`The device's storage is ${fault}`, {cause});
    this.name = 'StorageError';
    this.fault = fault;
  }
}

/**
 * Text by key. A write resolves only once it is on disk, and `setMany` is all or nothing.
 * Every method rejects with a `StorageError`.
 */
export type Storage = {
  /** The keys that start with the prefix, in ascending order. */
  keys: (prefix: string) => Promise<string[]>;
  /** One value for each key, in the same order; null where there is none. */
  getMany: (keys: readonly string[]) => Promise<(string | null)[]>;
  setMany: (entries: Readonly<Record<string, string>>) => Promise<void>;
  removeMany: (keys: readonly string[]) => Promise<void>;
  /** True while a browser has not promised to keep it. A phone always keeps it. */
  isEvictable?: Signal<boolean>;
};

/** In a browser, `tab` ends when the tab closes. A phone keeps both kinds in its keychain. */
export type SecretLifetime = 'tab' | 'lasting';

/** For the session token and the data key. Every method rejects with a `StorageError`. */
export type SecureStore = {
  get: (name: string) => Promise<string | null>;
  set: (name: string, secret: string, lifetime: SecretLifetime) => Promise<void>;
  remove: (name: string) => Promise<void>;
};
