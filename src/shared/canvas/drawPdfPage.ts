import type {PDFPageProxy} from 'pdfjs-dist';

/** Safari draws nothing on a larger canvas. */
const MAX_CANVAS_PIXELS = 16_000_000;

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** `getTextContent` loops over this stream with `for await`, which Safari cannot do. */
const readText = async (page: PDFPageProxy) => {
  const stream: ReadableStream<TextContent> = page.streamTextContent();
  const reader = stream.getReader();
  let text = '';
  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    text += next.value.items
      .map(item => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
      .join('');
  }
  return text;
};

export const drawPdfPage = async (page: PDFPageProxy, widthInPixels: number) => {
  const {width, height} = page.getViewport({scale: 1});
  const scale = Math.min(widthInPixels / width, Math.sqrt(MAX_CANVAS_PIXELS / (width * height)));
  const viewport = page.getViewport({scale});
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;

  const [text] = await Promise.all([
    readText(page).catch(() => ''),
    page.render({canvas, viewport}).promise,
  ]);
  // Screen readers read what is inside a canvas.
  canvas.textContent = text;
  return canvas;
};
