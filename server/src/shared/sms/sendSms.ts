import type {Job} from '../jobs/job';
import type {Sms} from './smsSender';

/** For a code that someone is waiting for. Texts to patients go through `textPatient`. */
export const sendSms: Job<Sms & {expiresAt: string}> = {
  name: 'sendSms',
  maxAttempts: 7,
  run: async ({sms, clock}, {expiresAt, ...message}) => {
    if (!(new Date(expiresAt) <= clock())) {
      await sms?.(message);
    }
  },
};
