import {limitMemory} from '../../../server/src/shared/processes/limitMemory';
import {serveTask} from '../../../server/src/shared/processes/serveTask';
import {Refusal} from '../../../server/src/shared/refusals/Refusal';

const ACTIONS = {
  pid: () => process.pid,
  callBack: async ({double}) => double(await double(3)),
  refuse: () => Promise.reject(new Refusal(413, 'image_too_large', {values: {limit: 5}})),
  fail: () => JSON.parse('{'),
  hang: () => new Promise(() => {}),
  swell: () => {
    limitMemory(process.memoryUsage.rss() + 64 * 1024 ** 2);
    const outsideHeap = Buffer.alloc(128 * 1024 ** 2, 1);
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 30_000);
    return outsideHeap.length;
  },
  exit: () => process.exit(3),
};

void serveTask((action, callbacks) => ACTIONS[action](callbacks));
