import {finished} from 'node:stream';

import {fileHeaders} from '../../shared/http/fileHeaders';
import type {Call} from '../../shared/http/call';

/**
 * A file that is sent as it is written. Writes wait for the reader and fail once it has gone. If
 * `write` fails, the connection is cut, so that half a file is never taken for a whole one.
 */
export const streamDownload = (
  {http, services}: Call,
  file: {name: string; mimeType: string},
  write: (sink: WritableStream<Uint8Array>) => Promise<unknown>,
) => {
  const {outgoing} = http.env;
  const {readable, writable} = new TransformStream<Uint8Array, Uint8Array>({
    start: controller => {
      finished(outgoing, () => controller.terminate());
    },
  });
  write(writable).catch(error => {
    if (!outgoing.destroyed) {
      services.logger.error({error}, 'export failed');
      outgoing.destroy();
    }
  });
  return new Response(readable, {
    headers: {...fileHeaders(file), 'transfer-encoding': 'chunked'},
  });
};
