import {DownloadError} from '../../src/shared/device/files';
import type {Download, Output} from '../../src/shared/device/files';
import {toFile} from './browserFiles';

const SAVE_LINK_LIFETIME_MS = 60_000;

const saveFile = (file: File) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), SAVE_LINK_LIFETIME_MS);
  return 'done' as const;
};

/** Browsers keep a large blob on disk, and an interrupted download leaves no partial file. */
const fetchFile = async ({path, token, name, mimeType, onProgress}: Download) => {
  const response = await fetch(path, {headers: {Authorization: `Bearer ${token}`}});
  if (!response.ok || !response.body) {
    throw new DownloadError(response.status);
  }
  let receivedBytes = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, stream) => {
      receivedBytes += chunk.length;
      onProgress?.(receivedBytes);
      stream.enqueue(chunk);
    },
  });
  const blob = await new Response(response.body.pipeThrough(counter)).blob();
  return new File([blob], name, {type: mimeType});
};

export const browserOutput: Output = {
  share: async content => {
    const file = toFile(content);
    try {
      await navigator.share({files: [file]});
      return 'done';
    } catch (error) {
      // Most desk browsers have no share sheet.
      const isCancelled = error instanceof DOMException && error.name === 'AbortError';
      return isCancelled ? 'cancelled' : saveFile(file);
    }
  },
  save: async content => saveFile(toFile(content)),
  printPicture: async content => (await import('./printing')).printPicture(toFile(content)),
  printPdf: async ({bytes}) => (await import('./printing')).printPdf(bytes),
  printPage: async drawing => (await import('./printing')).printPage(drawing),
  drawPdf: async drawing => ({
    name: drawing.name,
    mimeType: 'application/pdf',
    bytes: await (await import('../../src/shared/canvas/page/drawPdf')).drawPdf(drawing),
  }),
  printSlip: async slip => (await import('./printing')).printSlip(slip),
  download: download =>
    fetchFile(download).then(saveFile, error => {
      throw error instanceof DownloadError ? error : new DownloadError(null, error);
    }),
};
