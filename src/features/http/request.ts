import type {PickedFile} from '../../shared/device/files';

export type ApiRequest = {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: Record<string, string | number | boolean | null | undefined>;
  /** JSON, or the other parts of the form when there is a file. */
  body?: object;
  file?: PickedFile;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  /** The reply is a `FileReply`. */
  wantsFile?: boolean;
  /** Sent without the session, so a 401 (a wrong password or code) ends nothing. */
  isPublic?: boolean;
  /** How long a silence may last, for work that keeps the server busy for a while. */
  timeoutMs?: number;
  idempotencyKey?: string;
  etag?: string;
  /** The device's copy is drawn without first giving the server a moment to answer. */
  showsSavedAtOnce?: boolean;
  signal?: AbortSignal;
};

export type ApiReply<Data> = {status: number; data: Data; etag?: string};

export type FileReply = {bytes: Uint8Array; mimeType: string};

/** Rejects with an `ApiError`. */
export type Http = <Data>(request: ApiRequest) => Promise<ApiReply<Data>>;
