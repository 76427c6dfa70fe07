import type {DocumentStatus, DocumentSurfaceProps} from '../device/documents';
import {colors} from '../theme/colors';
import {space, widths} from '../theme/metrics';
import type {PdfOpener} from './createPdfOpener';
import {showPdfPages} from './showPdfPages';

type DocumentSource = Omit<DocumentSurfaceProps, 'zoom' | 'onStatus'>;

const COLUMN_STYLE = `
  display: grid; grid-template-columns: 100%; gap: ${space.gutter}px; box-sizing: border-box;
  width: calc(min(100%, ${widths.reading}px) * var(--zoom, 1)); margin: 0 auto; padding: ${space.gutter}px`;

const showImage = async (column: HTMLElement, {bytes, mimeType, label}: DocumentSource) => {
  const image = document.createElement('img');
  image.alt = label;
  image.style.cssText = `width: 100%; background: ${colors.surface}`;
  image.src = URL.createObjectURL(new Blob([bytes.slice()], {type: mimeType}));
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  column.append(image);
};

/**
 * Fills a scrolling element with a PDF or an image, and returns a function that empties it.
 * This folder runs in a browser and in the phone's WebView, never in React Native itself.
 */
export const showDocument = (
  scroller: HTMLElement,
  source: DocumentSource,
  loadPdfOpener: () => Promise<PdfOpener>,
  onStatus: (status: DocumentStatus) => void,
) => {
  const showing = new AbortController();
  const {signal} = showing;
  const column = document.createElement('div');
  column.style.cssText = COLUMN_STYLE;
  scroller.append(column);

  const report = (status: DocumentStatus) => !signal.aborted && onStatus(status);

  const onFailure = (error: unknown) => {
    const passwordStatus = source.password ? 'wrongPassword' : 'needsPassword';
    report(
      error instanceof Error && error.name === 'PasswordException' ? passwordStatus : 'unreadable',
    );
  };

  const showPdf = async () => {
    const openPdf = await loadPdfOpener();
    if (!signal.aborted) {
      const task = openPdf(source.bytes, source.password);
      signal.addEventListener('abort', () => task.destroy());
      await showPdfPages(await task.promise, {scroller, column, signal, onFailure});
    }
  };

  report('loading');
  const shown = source.mimeType === 'application/pdf' ? showPdf() : showImage(column, source);
  shown.then(() => report('shown'), onFailure);

  return () => {
    showing.abort();
    column.remove();
  };
};

/** Zooms about the middle of the top edge of what is in view. */
export const zoomDocument = (scroller: HTMLElement, zoom: number) => {
  const measure = () => scroller.firstElementChild?.clientWidth || 1;
  const across = (scroller.scrollLeft + scroller.clientWidth / 2) / scroller.scrollWidth;
  const down = scroller.scrollTop / measure();
  scroller.style.setProperty('--zoom', String(zoom));
  scroller.scrollTo(across * scroller.scrollWidth - scroller.clientWidth / 2, down * measure());
};
