import {getDocument, OPS} from 'pdfjs-dist/legacy/build/pdf.mjs';

const toMm = points => Math.round((points * 25.4) / 72);

/** Each page's text, size and margins, and how many of its glyphs are the empty box. */
export const readPdf = async bytes => {
  const document = await getDocument({data: new Uint8Array(bytes)}).promise;
  const readPage = async (_page, index) => {
    const page = await document.getPage(index + 1);
    const {items} = await page.getTextContent({disableNormalization: true});
    const {fnArray, argsArray} = await page.getOperatorList();
    const glyphs = argsArray.filter((_args, step) => fnArray[step] === OPS.showText).flat(2);
    const [, , width, height] = page.view;
    const baselines = items.map(item => item.transform[5]);
    return {
      sizeMm: [width, height].map(toMm),
      blankMm: {top: toMm(height - Math.max(...baselines)), bottom: toMm(Math.min(...baselines))},
      text: items
        .map(item => item.str + (item.hasEOL ? ' ' : ''))
        .join('')
        .replace(/\u200b/g, '')
        .replace(/\s+/g, ' '),
      rightEdge: Math.max(...items.map(item => item.transform[4] + item.width)) / width,
      boxCount: glyphs.filter(glyph => glyph.originalCharCode === 0).length,
    };
  };
  return Promise.all(Array.from({length: document.numPages}, readPage));
};
