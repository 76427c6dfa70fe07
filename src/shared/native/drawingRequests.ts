import {Mutex} from 'async-mutex';

import {createSignal} from '../device/subscriptions';
import type {DrawCommand} from './documentPage/messages';

type DrawingRequest = {
  id: number;
  command: DrawCommand;
  resolve: (file: Uint8Array) => void;
  reject: (error: Error) => void;
};

export const drawingRequest = createSignal<DrawingRequest | null>(null);

const canvas = new Mutex();
let lastId = 0;

/** `HiddenCanvas` answers with the file's bytes, one request at a time. */
export const requestDrawing = (command: DrawCommand) =>
  canvas.runExclusive(() =>
    new Promise<Uint8Array>((resolve, reject) =>
      drawingRequest.set({id: ++lastId, command, resolve, reject}),
    ).finally(() => drawingRequest.set(null)),
  );
