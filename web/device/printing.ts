import {drawPdfPage} from '../../src/shared/canvas/drawPdfPage';
import {drawSlip} from '../../src/shared/canvas/drawSlip';
import type {Slip} from '../../src/shared/device/files';
import './printing.css';

const PRINT_DOTS_PER_POINT = 300 / 72;
const SLIP_WIDTH = '72mm';

const clearPrintout = () => document.querySelector('.printout')?.remove();

/** Pages are printed from the app's own page, since phone browsers cannot print a frame or a PDF. */
const print = (pages: HTMLCanvasElement[], width: string) => {
  clearPrintout();
  const printout = document.createElement('div');
  printout.className = 'printout';
  printout.style.width = width;
  printout.append(...pages);
  document.body.append(printout);
  window.print();
  // Android announces `afterprint` before it has read the page, so wait for the user's return.
  ['pointerdown', 'keydown'].forEach(event =>
    window.addEventListener(event, clearPrintout, {once: true, capture: true}),
  );
};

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
    print(canvases, '100%');
  } finally {
    await task.destroy();
  }
};
