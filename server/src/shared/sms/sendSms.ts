import {randomUUID} from 'node:crypto';

import type {Job} from '../jobs/job';
import type {Work} from '../work/work';
import type {Sms} from './smsSender';

export const sendSms: Job<Sms> = {
  name: 'sendSms',
  maxAttempts: 7,
  run: async ({sms}, message) => sms?.(message),
};

/** For a text that is useless after ten minutes, such as a code. */
export const queueSms = (work: Work, to: string, text: string) =>
  work.enqueue(sendSms, {id: randomUUID(), to, text});
