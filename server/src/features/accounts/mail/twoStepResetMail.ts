import {composeMail} from './composeMail';

export const twoStepResetMail = (to: string, link: string) =>
  composeMail({
    to,
    link,
    title: 'Your two-step sign-in was reset',
    body: 'An admin has reset two-step sign-in for this address. Your authenticator app and recovery codes no longer work.',
    action: 'Set it up again',
    note: 'If you did not ask for this, change your password and tell your admin.',
  });
