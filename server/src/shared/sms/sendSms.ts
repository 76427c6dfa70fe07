import type {Expiring, Job} from '../jobs/job';
import type {Sms} from './smsSender';

/** For a code that someone is waiting for. Texts to patients go through `textPatient`. */
export const sendSms: Job<Sms & Expiring> = {
  name: 'sendSms',
  channel: 'codes',
  maxAttempts: 7,
  run: async ({sms, clock}, {expiresAt, ...message}) => {
    if (clock() < new Date(expiresAt)) {
      await sms?.(message);
    }
  },
};
