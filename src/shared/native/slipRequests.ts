import type {Slip} from '../device/files';
import {createSignal} from '../device/subscriptions';

type SlipRequest = {
  id: number;
  slip: Slip;
  resolve: (png: Uint8Array) => void;
  reject: (error: Error) => void;
};

export const slipRequest = createSignal<SlipRequest | null>(null);

let lastId = 0;

/** `SlipRenderer` answers with the slip as a PNG. */
export const requestSlipPicture = (slip: Slip) =>
  new Promise<Uint8Array>((resolve, reject) =>
    slipRequest.set({id: ++lastId, slip, resolve, reject}),
  ).finally(() => slipRequest.set(null));
