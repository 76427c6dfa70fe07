import type {IncomingMessage} from 'node:http';
import {Busboy} from '@fastify/busboy';

import {Refusal} from '../refusals/Refusal';
import type {UploadedFile} from './route';

const MIB = 1024 ** 2;
const OTHER_PARTS_BYTES = 64 * 1024;
const MAX_PARTS = 20;

type Upload = {file: UploadedFile; fields: Record<string, string>};

const startParser = ({headers}: IncomingMessage) => {
  const contentType = headers['content-type'] ?? '';
  if (!/^multipart\/form-data;.*\bboundary="?[\w'()+,./:=?-]{1,70}"?(;|$)/i.test(contentType)) {
    throw new Refusal(415, 'multipart_required');
  }
  return new Busboy({headers: {'content-type': contentType}, limits: {parts: MAX_PARTS, files: 1}});
};

/** Reads a multipart request's file into `memory`, and stops reading as soon as it cannot fit. */
export const readUpload = (request: IncomingMessage, memory: ArrayBuffer) =>
  new Promise<Upload>((resolve, reject) => {
    const maxBytes = memory.maxByteLength;
    const tooLarge = () =>
      new Refusal(413, 'file_too_large', {field: 'file', values: {limit: maxBytes / MIB}});
    const maxBodyBytes = maxBytes + OTHER_PARTS_BYTES;
    const declaredBytes = Number(request.headers['content-length'] ?? maxBytes);
    if (declaredBytes > maxBodyBytes) {
      throw tooLarge();
    }
    const parser = startParser(request);
    const refuse = (refusal: Refusal) => {
      request.unpipe(parser);
      reject(refusal);
    };
    const cutOff = () => refuse(new Refusal(400, 'upload_cut_off', {field: 'file'}));

    memory.resize(Math.min(declaredBytes, maxBytes));
    const bytes = Buffer.from(memory, 0, memory.byteLength);
    const fields = new Map<string, string>();
    let name: string | undefined;
    let fileBytes = 0;
    let bodyBytes = 0;

    parser.on('field', (field, value) => fields.set(field, value));
    parser.on('file', (_field, stream, filename = '') => {
      name = filename;
      stream.on('error', cutOff).on('data', (chunk: Buffer) => {
        if (fileBytes + chunk.length > maxBytes) {
          refuse(tooLarge());
        }
        fileBytes += chunk.copy(bytes, fileBytes);
      });
    });
    parser.on('error', cutOff).on('finish', () => {
      if (name === undefined || fileBytes === 0) {
        refuse(
          new Refusal(400, name === undefined ? 'file_missing' : 'file_empty', {field: 'file'}),
        );
        return;
      }
      resolve({
        file: {name, bytes: bytes.subarray(0, fileBytes)},
        fields: Object.fromEntries(fields),
      });
    });
    if (request.destroyed) {
      cutOff();
    }
    request.on('error', cutOff).pipe(parser);
    request.on('data', (chunk: Buffer) => {
      bodyBytes += chunk.length;
      if (bodyBytes > maxBodyBytes) {
        refuse(tooLarge());
      }
    });
  });
