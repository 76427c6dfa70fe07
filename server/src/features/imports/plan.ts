import type {Problem} from '../../../../contract/problems/problems';
import type {
  Import,
  ImportInput,
  ImportKind,
  ImportPreview,
} from '../../../../contract/schemas/imports';
import type {FailedRow} from './cells/cells';

export const PREVIEW_RECORDS = 5;

export type ClinicFacts = {country: string; timezone: string; today: string};

/** What the reader is given. Long lists travel as JSON text, which the server need not parse. */
export type PlanRequest = {
  kind: ImportKind;
  bytes: Uint8Array;
  choices: ImportInput;
  clinic: ClinicFacts;
  knownOrigins: string[];
};

/** The patients that a file's rows could be: any with one of these. `starts` begin sound keys. */
export type Sought = Record<'ids' | 'starts' | 'numbers' | 'phones' | 'dates', string[]>;

/** For one batch of an earlier import, each row's digest and the ID of its record. */
export type Origins = [rowDigest: string, id: string][];

/** A record, what is to be done to it, and digests of the rows behind it. */
export type Step<Change> = {
  rowDigests: string[];
  id: string;
  change?: Change;
  /** Its share of a batch, 1 by default. */
  weight?: number;
};

/** The steps that are saved together, as JSON. */
export type Batch = {records: string; origins: string};

/** The clinic's records as pages of JSON: all of them, or at least those that are sought. */
export type ListKnown = (sought?: Sought) => Promise<string[]>;

/** What comes of one kind of list. With a question, no row has been read. */
export type ListPlan<Change> = Partial<
  Pick<
    Plan,
    'question' | 'toCreate' | 'skippedAs' | 'amended' | 'likelyDuplicates' | 'lastNumber'
  > & {
    steps: Iterable<Step<Change>>;
    corrections: ImportPreview['corrections'];
    failed: FailedRow[];
    records: ImportPreview['records'];
    dates: Pick<ImportPreview, 'unclearDate' | 'hasShortYears'>;
  }
>;

/** Everything that an import would do. */
export type Plan = Pick<
  Import,
  | 'toCreate'
  | 'skippedAs'
  | 'amended'
  | 'failed'
  | 'problems'
  | 'likelyDuplicates'
  | 'likelyDuplicateCount'
> & {
  preview: ImportPreview;
  /** Must be answered before anything can be imported. */
  question?: Problem;
  batches: Iterable<Batch>;
  failedRows: Buffer;
  /** The highest patient number that our own export brings along. */
  lastNumber: number;
};
