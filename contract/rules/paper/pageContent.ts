import type {Margins, Paper} from '../../schemas/paper';
import type {SignedDetails} from '../../schemas/prescriptions';

export const GRID_TIMES = ['morning', 'noon', 'evening', 'night'] as const;

export type GridTime = (typeof GRID_TIMES)[number] | 'daily';

export type DoseGrid = {
  columns: {time: GridTime; label: string}[];
  /** One for each step. `days` is empty unless there are several. A null cell is no dose. */
  rows: {days: string; cells: ({amount: string; unit: string} | null)[]}[];
};


export type Fact = {label: string; value: string; isAlert?: boolean};

export type MedicineLine = {
  name: string;
  /** Beside the name, such as the generic name and the quantity. */
  details: string[];
  /** Directions that were not read. Apart, right-to-left text cannot reorder the figures beside it. */
  typedFields: string[];
  directions: string[];
  alerts: string[];
  grid: DoseGrid | null;
};

/** A block with nothing to say is left out. Every text keeps its line breaks. */
export type Block =
  | {kind: 'title'; text: string}
  | {kind: 'text'; text: string; isQuiet?: boolean}
  /** Side by side, on as few lines as they need. */
  | {kind: 'facts'; facts: Fact[]}
  /** A label, with its lines beside it. */
  | {kind: 'section'; label: string; lines: string[]; isBold?: boolean}
  /** In red, for what the reader must not miss. */
  | {kind: 'notice'; title: string; lines: string[]}
  | {kind: 'amounts'; rows: {label: string; amount: string; isTotal?: boolean}[]}
  | {kind: 'medicines'; heading: string; medicines: MedicineLine[]}
  | {kind: 'stop'; label: string; name: string; reason: string};

/** What a document says, as plain data. The server and the device draw it alike. */
export type PageContent = {
  /** One or two English words, such as `Receipt`. With the clinic and date, it names the file. */
  title: string;
  /** `YYYY-MM-DD`. */
  date: string;
  /** See `describePatient`. */
  patient: {name: string; code: string; details: string[]};
  blocks: Block[];
  /** At the end, beside the signature. */
  closing?: Fact[];
  /** Ends with the doctor's name, and their signature or room for it. */
  isSigned: boolean;
  /** Across every page, such as `CANCELLED`. */
  watermark?: string;
  /** For an 80 mm receipt printer, in place of the doctor's paper. */
  isSlip?: boolean;
};

export type Signer = Pick<SignedDetails, 'clinic' | 'prescriber'>;

/** Whose page it is, and what it is printed on. */
export type Stationery = Signer & {paper: Paper; letterhead: Margins | null};
