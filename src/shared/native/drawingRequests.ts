import {Mutex} from 'async-mutex';

import {createSignal} from '../device/subscriptions';
import type {DrawCommand} from './documentPage/messages';

type DrawingRequest = {
  id: number;
  command: DrawCommand;
  resolve: (file: Uint8Array) => void;
  reject: (error: Error) => void;
};

/** A WebView that never answers would hold up every later page. */
const TIMEOUT_MS = 30_000;

export const drawingRequest = createSignal<DrawingRequest | null>(null);

const canvas = new Mutex();
let lastId = 0;

/** `HiddenCanvas` answers with the file's bytes, one request at a time. */
export const requestDrawing = (command: DrawCommand) =>
  canvas.runExclusive(() => {
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<Uint8Array>((resolve, reject) => {
      timer = setTimeout(() => reject(new Error('The page was not drawn in time')), TIMEOUT_MS);
      drawingRequest.set({id: ++lastId, command, resolve, reject});
    }).finally(() => {
      clearTimeout(timer);
      drawingRequest.set(null);
    });
  });
