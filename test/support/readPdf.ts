import {getDocument, OPS} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each page's text, and how many of its glyphs are the empty box. */
export const readPdf = async bytes => {
  const document = await getDocument({data: new Uint8Array(bytes)}).promise;
  const readPage = async (_page, index) => {
    const page = await document.getPage(index + 1);
    const {items} = await page.getTextContent({disableNormalization: true});
    const {fnArray, argsArray} = await page.getOperatorList();
    const glyphs = argsArray.filter((_args, step) => fnArray[step] === OPS.showText).flat(2);
    return {
      text: items
        .map(item => item.str + (item.hasEOL ? ' ' : ''))
        .join('')
        .replace(/\u200b/g, '')
        .replace(/\s+/g, ' '),
      rightEdge: Math.max(...items.map(item => item.transform[4] + item.width)) / page.view[2],
      boxCount: glyphs.filter(glyph => glyph.originalCharCode === 0).length,
    };
  };
  return Promise.all(Array.from({length: document.numPages}, readPage));
};
