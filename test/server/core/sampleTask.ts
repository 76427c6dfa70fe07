import {serveTask} from '../../../server/src/shared/processes/serveTask';
import {Refusal} from '../../../server/src/shared/refusals/Refusal';

const ACTIONS = {
  pid: () => process.pid,
  callBack: async ({double}) => double(await double(3)),
  refuse: () => Promise.reject(new Refusal(413, 'image_too_large', {values: {limit: 5}})),
  fail: () => JSON.parse('{'),
  hang: () => new Promise(() => {}),
  exit: () => process.exit(3),
};

void serveTask((action, callbacks) => ACTIONS[action](callbacks));
