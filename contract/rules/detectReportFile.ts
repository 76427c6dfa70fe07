import type {ReportFileType} from '../schemas/reports';

// PDF readers accept stray bytes before the header and after the end mark, so real files have them.
const HEAD_BYTES = 1024;
const END_MARK = '%%EOF';
const TAIL_BYTES = 16 * 1024;

/** It stands in a PDF's trailer, which is never itself compressed or encrypted. */
export const PDF_ENCRYPTION_MARK = '/Encrypt';

type Detected = {type: ReportFileType} | {fault: 'file_type_wrong' | 'file_damaged'};

const asText = (bytes: Uint8Array) => String.fromCharCode(...bytes);

const findLast = (bytes: Uint8Array, mark: string) => {
  let at = bytes.length;
  do {
    at = bytes.subarray(0, at).lastIndexOf(mark.charCodeAt(0));
  } while (at >= 0 && asText(bytes.subarray(at, at + mark.length)) !== mark);
  return at;
};

/** A PDF may hold several end marks. One that was cut off has none, or begins an object after the last. */
const isWholePdf = (bytes: Uint8Array) => {
  // Readers accept any padding after the end, so the mark is looked for all the way back.
  const end = findLast(bytes, END_MARK);
  return end >= 0 && !/\d\sobj\b/.test(asText(bytes.subarray(end, end + TAIL_BYTES)));
};

export const isEncryptedPdf = (bytes: Uint8Array) => findLast(bytes, PDF_ENCRYPTION_MARK) >= 0;

/** What a file is by its content. Only decoding, on the server, shows whether an image is whole. */
export const detectReportFile = (bytes: Uint8Array): Detected => {
  const head = asText(bytes.subarray(0, HEAD_BYTES));
  if (head.startsWith('\xff\xd8\xff')) {
    return {type: 'image/jpeg'};
  }
  if (head.startsWith('\x89PNG\r\n\x1a\n')) {
    return {type: 'image/png'};
  }
  if (!head.includes('%PDF-')) {
    return {fault: 'file_type_wrong'};
  }
  return isWholePdf(bytes) ? {type: 'application/pdf'} : {fault: 'file_damaged'};
};
