import type {Expiring, Job} from '../jobs/job';
import type {Mail} from './mailer';

export const sendMail: Job<Mail & Expiring> = {
  name: 'sendMail',
  channel: 'mail',
  run: async ({mailer, clock}, {expiresAt, ...mail}) => {
    const hasExpired = new Date(expiresAt) <= clock();
    if (!hasExpired) {
      await mailer(mail);
    }
  },
};
