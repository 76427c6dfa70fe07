import {composeMail} from './composeMail';

export const resetMail = (to: string, link: string) =>
  composeMail({
    to,
    link,
    title: 'Reset your Turnwell password',
    body: 'Someone asked to reset the password for this address. Choosing a new one signs you out on every other device.',
    action: 'Choose a new password',
    note: 'The link works once, for one hour. If you did not ask for it, ignore this mail and your password stays as it is.',
  });
