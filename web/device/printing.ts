import {drawPdfPage} from '../../src/shared/canvas/drawPdfPage';
import {drawSlip} from '../../src/shared/canvas/drawSlip';
import {drawPages, PRINT_DOTS_PER_POINT} from '../../src/shared/canvas/page/drawPages';
import type {NamedDrawing, Slip} from '../../src/shared/device/files';
import './printing.css';

const MM_PER_DOT = 25.4 / 72 / PRINT_DOTS_PER_POINT;
/** By their size in millimetres. `printing.css` has a page of each name. */
const PAPER_NAMES: Record<string, string> = {'210x297': 'a4', '148x210': 'a5'};
const SLIP_WIDTH = '72mm';

const clearPrintout = () => {
  document.querySelector('.printout')?.remove();
  document.documentElement.classList.remove('printing');
};

/** Pages are printed from the app's own page, since phone browsers cannot print a frame or a PDF. */
const print = (pages: HTMLCanvasElement[], width: string, paper = '') => {
  clearPrintout();
  const printout = document.createElement('div');
  printout.className = 'printout';
  printout.dataset.paper = paper;
  printout.style.width = width;
  printout.append(...pages);
  document.body.append(printout);
  document.documentElement.classList.add('printing');
  window.print();
  // Android announces `afterprint` before it has read the page, so wait for the user's return.
  ['pointerdown', 'keydown'].forEach(event =>
    window.addEventListener(event, clearPrintout, {once: true, capture: true}),
  );
};

/** On a paper that is known, so that a letterhead's margins are true to the millimetre. */
const printPages = (pages: HTMLCanvasElement[]) => {
  const sizes = pages.map(({width, height}) =>
    [width, height].map(dots => Math.round(dots * MM_PER_DOT)),
  );
  const [size = '', otherSize] = new Set(sizes.map(each => each.join('x')));
  const isSlip = `${sizes[0]?.[0]}mm` === SLIP_WIDTH;
  print(pages, isSlip ? SLIP_WIDTH : '100%', otherSize ? undefined : PAPER_NAMES[size]);
};

export const printPage = async (drawing: NamedDrawing) => printPages(await drawPages(drawing));

export const printSlip = async (slip: Slip) => print([await drawSlip(slip)], SLIP_WIDTH);

export const printPicture = async (picture: Blob) => {
  const bitmap = await createImageBitmap(picture);
  const page = Object.assign(document.createElement('canvas'), {
    width: bitmap.width,
    height: bitmap.height,
  });
  page.getContext('2d')?.drawImage(bitmap, 0, 0);
  print([page], '100%');
};

export const printPdf = async (bytes: Uint8Array) => {
  const {openBrowserPdf} = await import('./openBrowserPdf');
  const task = openBrowserPdf(bytes);
  try {
    const pdf = await task.promise;
    const canvases = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      canvases.push(await drawPdfPage(page, page.getViewport({scale: PRINT_DOTS_PER_POINT}).width));
    }
    printPages(canvases);
  } finally {
    await task.destroy();
  }
};
