import type {PageDrawing} from '../../../../contract/rules/paper/layout/pieces';
import type {DocumentStatus} from '../../device/documents';
import type {Slip} from '../../device/files';

/** Each is answered by a `drawn` report. */
export type DrawCommand = {type: 'drawSlip'; slip: Slip} | {type: 'drawPdf'; drawing: PageDrawing};

export type PageCommand =
  | {type: 'append'; base64: string}
  | {type: 'show'; mimeType: string; label: string; password?: string}
  | {type: 'zoom'; zoom: number}
  | {type: 'showPage'; drawing: PageDrawing}
  | DrawCommand;

export type PageReport =
  {type: 'ready'} | {type: 'status'; status: DocumentStatus} | {type: 'drawn'; base64: string};
