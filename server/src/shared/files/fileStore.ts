import type {StoredFile} from './storedFiles';

export type ExternalFile = StoredFile & {sha256: string};

/** A place for files outside PostgreSQL. Every call ends in time, and throws if the store is sick. */
export type FileStore = {
  put: (file: ExternalFile, bytes: Buffer) => Promise<void>;
  /** The next piece from byte `start` on. Null if the store has no such file of that size. */
  read: (file: StoredFile, start: number) => Promise<Buffer | null>;
  remove: (fileId: string) => Promise<void>;
};
