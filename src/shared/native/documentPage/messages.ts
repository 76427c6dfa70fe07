import type {DocumentStatus} from '../../device/documents';
import type {Slip} from '../../device/files';

export type PageCommand =
  | {type: 'append'; base64: string}
  | {type: 'show'; mimeType: string; label: string; password?: string}
  | {type: 'zoom'; zoom: number}
  | {type: 'drawSlip'; slip: Slip};

export type PageReport =
  {type: 'ready'} | {type: 'status'; status: DocumentStatus} | {type: 'slip'; base64: string};
