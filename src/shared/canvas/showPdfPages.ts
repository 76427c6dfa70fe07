import type {PDFDocumentProxy, PDFPageProxy} from 'pdfjs-dist';

import {colors} from '../theme/colors';
import {drawPdfPage} from './drawPdfPage';

const REDRAW_DELAY_MS = 150;
/** Pixels for each point of a page's width. Two or more keep a pinched page sharp. */
const MIN_DENSITY = 2;

const createPageView = (page: PDFPageProxy) => {
  const {width, height} = page.getViewport({scale: 1});
  const element = document.createElement('div');
  element.style.cssText = `aspect-ratio: ${width} / ${height}; background: ${colors.surface}`;
  let drawnWidth = 0;

  return {
    element,
    draw: async () => {
      const wantedWidth = element.clientWidth * Math.max(window.devicePixelRatio, MIN_DENSITY);
      if (wantedWidth <= drawnWidth) {
        return;
      }
      drawnWidth = wantedWidth;
      const canvas = await drawPdfPage(page, wantedWidth);
      if (drawnWidth === wantedWidth) {
        canvas.style.cssText = 'display: block; width: 100%';
        element.replaceChildren(canvas);
      }
    },
    clear: () => {
      drawnWidth = 0;
      element.replaceChildren();
      page.cleanup();
    },
  };
};

type PdfLayout = {
  scroller: HTMLElement;
  column: HTMLElement;
  signal: AbortSignal;
  onFailure: (error: unknown) => void;
};

/** Only pages near the screen hold a canvas, so a long scan fits in a phone's memory. */
export const showPdfPages = async (
  pdf: PDFDocumentProxy,
  {scroller, column, signal, onFailure}: PdfLayout,
) => {
  const pages = await Promise.all(
    Array.from({length: pdf.numPages}, (_, index) => pdf.getPage(index + 1)),
  );
  const pageViews = pages.map(createPageView);
  column.append(...pageViews.map(view => view.element));
  await pageViews[0]?.draw();
  if (signal.aborted) {
    return;
  }

  const nearElements = new Set<Element>();
  const redraw = () =>
    pageViews.forEach(view =>
      nearElements.has(view.element) ? view.draw().catch(onFailure) : view.clear(),
    );

  const visibilityObserver = new IntersectionObserver(
    entries => {
      entries.forEach(({target, isIntersecting}) =>
        isIntersecting ? nearElements.add(target) : nearElements.delete(target),
      );
      redraw();
    },
    {root: scroller, rootMargin: '100%'},
  );
  pageViews.forEach(view => visibilityObserver.observe(view.element));

  let redrawTimer: number | undefined;
  const resizeObserver = new ResizeObserver(() => {
    window.clearTimeout(redrawTimer);
    redrawTimer = window.setTimeout(redraw, REDRAW_DELAY_MS);
  });
  resizeObserver.observe(column);

  signal.addEventListener('abort', () => {
    visibilityObserver.disconnect();
    resizeObserver.disconnect();
    window.clearTimeout(redrawTimer);
  });
};
