import {getDocument, VerbosityLevel} from 'pdfjs-dist/legacy/build/pdf.mjs';

export type PdfOpener = ReturnType<typeof createPdfOpener>;

/** `addresses` holds the bundled decoders and fonts that pdf.js may ask for, by file name. */
export const createPdfOpener = (addresses: Record<string, string>) => {
  class BundledFiles {
    async fetch({filename}: {filename: string}) {
      const address = addresses[filename];
      if (!address) {
        throw new Error(`${filename} is not bundled`);
      }
      return new Uint8Array(await (await fetch(address)).arrayBuffer());
    }
  }

  return (bytes: Uint8Array, password?: string) =>
    getDocument({
      // pdf.js detaches the buffer that it is given.
      data: bytes.slice(),
      password,
      BinaryDataFactory: BundledFiles,
      useWorkerFetch: false,
      isEvalSupported: false,
      verbosity: VerbosityLevel.ERRORS,
    });
};
