import type {PageDrawing} from '../../../contract/rules/paper/layout/pieces';

export type FileContent = {name: string; mimeType: string; bytes: Uint8Array};

export type PickedFile = {
  name: string;
  /** As the device reports it. The server checks the content. */
  mimeType: string;
  size: number;
  appendTo: (form: FormData, field: string) => void;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the app's temporary copy, if there is one. */
  release: () => Promise<void>;
};

export const FILE_KINDS = {
  pdf: {mimeTypes: ['application/pdf'], extensions: ['.pdf']},
  jpeg: {mimeTypes: ['image/jpeg'], extensions: ['.jpg', '.jpeg']},
  png: {mimeTypes: ['image/png'], extensions: ['.png']},
  csv: {
    mimeTypes: [
      'text/csv',
      'text/comma-separated-values',
      'text/tab-separated-values',
      'text/plain',
    ],
    extensions: ['.csv', '.tsv', '.txt'],
  },
  xlsx: {
    mimeTypes: ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
    extensions: ['.xlsx'],
  },
} as const;

export type FileKind = keyof typeof FILE_KINDS;

export type PickResult =
  | {status: 'picked'; file: PickedFile}
  | {status: 'cancelled'}
  /** The user has refused the camera or the photo library. */
  | {status: 'denied'}
  /** There is no camera, or the file could not be read. */
  | {status: 'unavailable'};

export type Files = {
  takePhoto: () => Promise<PickResult>;
  pickPhoto: () => Promise<PickResult>;
  pickFile: (kinds: readonly FileKind[]) => Promise<PickResult>;
  /** Rebuilds a file whose bytes waited in the send queue. Release it once it is sent. */
  fromBytes: (content: FileContent) => Promise<PickedFile>;
  /** Deletes every temporary copy, shared ones too. A browser makes none. */
  releaseAll?: () => Promise<void>;
};

export type Download = {
  /** A path on the server. */
  path: string;
  token: string;
  name: string;
  mimeType: string;
  onProgress?: (receivedBytes: number) => void;
};

export class DownloadError extends Error {
  /** The HTTP status of a refusal, or null when the connection or the disk failed. */
  readonly status: number | null;

  constructor(status: number | null, cause?: unknown) {
    super(`The download failed${status ? ` with status ${status}` : ''}`, {cause});
    this.name = 'DownloadError';
    this.status = status;
  }
}

/** A receipt-sized page, drawn from top to bottom. */
export type Slip = {
  title: string;
  subtitle: string;
  figureLabel: string;
  figure: string;
  /** Printed as a QR code. */
  link: string;
  notes: readonly string[];
};

/** A page for the device to draw, with the name of its file. */
export type NamedDrawing = PageDrawing & {name: string};

export type OutputResult = 'done' | 'cancelled';

/** Sharing, saving and printing. Call them directly from a press, as browsers require. */
export type Output = {
  share: (content: FileContent) => Promise<OutputResult>;
  save: (content: FileContent) => Promise<OutputResult>;
  printPdf: (content: FileContent) => Promise<void>;
  printPicture: (content: FileContent) => Promise<void>;
  printPage: (drawing: NamedDrawing) => Promise<void>;
  drawPdf: (drawing: NamedDrawing) => Promise<FileContent>;
  printSlip: (slip: Slip) => Promise<void>;
  /** Streams to disk, for files too large to hold in memory. Rejects with a `DownloadError`. */
  download: (download: Download) => Promise<OutputResult>;
};
