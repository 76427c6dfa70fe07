/** Metro turns a page into one string, with its script inside. */
declare module '*.html' {
  const html: string;
  export default html;
}

declare module '*.wasm' {
  const dataUrl: string;
  export default dataUrl;
}

declare module '*.pfb' {
  const dataUrl: string;
  export default dataUrl;
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
