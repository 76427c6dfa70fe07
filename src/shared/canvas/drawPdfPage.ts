import type {PDFPageProxy} from 'pdfjs-dist';

/** Safari draws nothing on a larger canvas. */
const MAX_CANVAS_PIXELS = 16_000_000;

export const drawPdfPage = async (page: PDFPageProxy, widthInPixels: number) => {
  const {width, height} = page.getViewport({scale: 1});
  const scale = Math.min(widthInPixels / width, Math.sqrt(MAX_CANVAS_PIXELS / (width * height)));
  const viewport = page.getViewport({scale});
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;

  const [{items}] = await Promise.all([
    page.getTextContent(),
    page.render({canvas, viewport}).promise,
  ]);
  // Screen readers read what is inside a canvas.
  canvas.textContent = items
    .map(item => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('');
  return canvas;
};
