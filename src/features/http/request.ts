import type {Method} from '../../../contract/endpoints/endpoint';
import type {
  BodyOf,
  EndpointName,
  IsPublic,
  ParamsOf,
  QueryOf,
  ReplyOf,
  TakesFile,
} from '../../../contract/endpoints/endpoints';
import type {FileContent, PickedFile} from '../../shared/device/files';

export type ApiRequest<Reply = unknown> = {
  path: string;
  method: Method;
  params?: Record<string, unknown>;
  /** JSON, or the other parts of the form when there is a file. */
  body?: object;
  file?: PickedFile;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  /** The reply is a `FileReply`. */
  wantsFile?: boolean;
  /** Sent without the session, so a 401 (a wrong password or code) does not sign out. */
  isPublic?: boolean;
  /** How long the request may make no progress. */
  timeoutMs?: number;
  idempotencyKey?: string;
  /** When a queued write was made, by the server's clock. */
  doneAt?: string;
  /** A read that no screen is showing. */
  isCopy?: boolean;
  /** A read that can wait a moment for others to travel with. See `batchReads`. */
  mayBeBatched?: boolean;
  etag?: string;
  signal?: AbortSignal;
  /** Carries the reply's type. */
  reply?: Reply;
};

/** Rejects with an `ApiError`. */
export type Http = <Reply>(
  request: ApiRequest<Reply>,
) => Promise<{status: number; data: Reply; etag?: string; cacheVersion?: string}>;

export type FileReply = FileContent;

export type DataOf<Name extends EndpointName> = ReplyOf<Name, FileReply>;

type Fields<Part> = [Part] extends [object] ? Part : {};
type FormParts<Parts> = {[Key in keyof Parts]: Parts[Key] | number | boolean};
type VoidIfOptional<Input> = {} extends Input ? Input | void : Input;

type Body<Name extends EndpointName> = Fields<
  TakesFile<Name> extends true ? FormParts<BodyOf<Name>> : BodyOf<Name>
>;
type WithBody<Params, Rest> = Params &
  (keyof Params & keyof Rest extends never ? Rest : {$body: Rest});

/** Path parameters with the query or body. A body that reuses a parameter's name goes in `$body`. */
export type InputOf<Name extends EndpointName> = VoidIfOptional<
  WithBody<Fields<ParamsOf<Name>>, Body<Name>> & Fields<QueryOf<Name>>
>;

/** The endpoint table is not downloaded, so a caller must repeat these two facts from it. */
export type FlagsOf<Name extends EndpointName> = (IsPublic<Name> extends true
  ? {isPublic: true}
  : {isPublic?: never}) &
  (DataOf<Name> extends FileReply ? {wantsFile: true} : {wantsFile?: never});

/** A last argument that may be left out when none of its fields is required. */
export type OptionalArgument<Value> = {} extends Value ? [Value?] : [Value];

/** Fills the endpoint's path from the input, and sends the other fields as its query or body. */
export const toRequest = <Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
): Pick<ApiRequest<DataOf<Name>>, 'method' | 'path' | 'params' | 'body' | 'reply'> => {
  const [method, pattern] = name.split(' ') as [Method, string];
  const fields: Record<string, unknown> & {$body?: object} = {...(input as object)};
  const path = pattern.replace(/:(\w+)/g, (_match, key: string) => {
    const value = String(fields[key]);
    delete fields[key];
    return encodeURIComponent(value);
  });
  return method === 'GET' || method === 'DELETE'
    ? {method, path, params: fields}
    : {method, path, body: fields.$body ?? fields};
};
