import {Uint8ArrayReader, ZipReader} from '@zip.js/zip.js';
import {parse} from 'csv-parse/sync';

/** Unpacks an export, checking each file against its checksum. */
export const readArchive = async bytes => {
  const zip = new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)), {
    useWebWorkers: false,
    checkSignature: true,
  });
  const files = new Map();
  for (const entry of await zip.getEntries()) {
    files.set(entry.filename, Buffer.from(await entry.arrayBuffer()));
  }
  return {files, rowsOf: name => parse(files.get(`${name}.csv`), {bom: true, columns: true})};
};

export const exportOf = async ({desk}) =>
  readArchive((await desk.call('get', '/exports/clinic')).bytes);
