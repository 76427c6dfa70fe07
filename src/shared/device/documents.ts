import type {PageDrawing} from '../../../contract/rules/paper/layout/pieces';

/** The first page of a drawing, as wide as its parent. */
export type PageSurfaceProps = {drawing: PageDrawing};

export type DocumentStatus = 'loading' | 'shown' | 'needsPassword' | 'wrongPassword' | 'unreadable';

/** Only the pages of a PDF or an image. `DocumentViewer` adds the controls around them. */
export type DocumentSurfaceProps = {
  bytes: Uint8Array;
  mimeType: string;
  /** What a screen reader calls the document. */
  label: string;
  password?: string;
  /** 1 fits the width. */
  zoom: number;
  onStatus: (status: DocumentStatus) => void;
};
