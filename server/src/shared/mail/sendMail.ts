import type {Job} from '../jobs/job';
import type {Mail} from './mailer';

export const sendMail: Job<Mail> = {name: 'sendMail', run: ({mailer}, mail) => mailer(mail)};
