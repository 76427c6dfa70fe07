// A page with no address cannot start a worker. Imported here, pdf.js runs it in the page.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {fromByteArray, toByteArray} from 'base64-js';
import dingbatsFont from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbolFont from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2Decoder from 'pdfjs-dist/wasm/jbig2.wasm';
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg.wasm';

import {createPdfOpener} from '../../canvas/createPdfOpener';
import {drawSlip} from '../../canvas/drawSlip';
import {drawPdf} from '../../canvas/page/drawPdf';
import {showFirstPage} from '../../canvas/page/showFirstPage';
import {showDocument, zoomDocument} from '../../canvas/showDocument';
import type {PageCommand, PageReport} from './messages';

declare const ReactNativeWebView: {postMessage: (message: string) => void};

const openPdf = createPdfOpener({
  'jbig2.wasm': jbig2Decoder,
  'openjpeg.wasm': jpeg2000Decoder,
  'FoxitSymbol.pfb': symbolFont,
  'FoxitDingbats.pfb': dingbatsFont,
});

const scroller = document.body.appendChild(document.createElement('main'));
scroller.style.cssText = 'position: fixed; inset: 0; overflow: auto';

const receivedParts: string[] = [];
let closeDocument: (() => void) | undefined;

const report = (message: PageReport) => ReactNativeWebView.postMessage(JSON.stringify(message));

const run = async (command: PageCommand) => {
  switch (command.type) {
    case 'append':
      receivedParts.push(command.base64);
      break;
    case 'show': {
      const source = {...command, bytes: toByteArray(receivedParts.splice(0).join(''))};
      closeDocument?.();
      closeDocument = showDocument(
        scroller,
        source,
        async () => openPdf,
        status => report({type: 'status', status}),
      );
      break;
    }
    case 'zoom':
      zoomDocument(scroller, command.zoom);
      break;
    case 'showPage':
      await showFirstPage(scroller, command.drawing);
      break;
    case 'drawPdf':
      report({type: 'drawn', base64: fromByteArray(await drawPdf(command.drawing))});
      break;
    case 'drawSlip': {
      const canvas = await drawSlip(command.slip);
      report({type: 'drawn', base64: canvas.toDataURL().replace(/^.*,/, '')});
    }
  }
};

Object.assign(window, {
  runCommand: (command: PageCommand) =>
    run(command).catch(() => report({type: 'status', status: 'unreadable'})),
});
report({type: 'ready'});
