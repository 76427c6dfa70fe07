import {composeMail} from './composeMail';

export const recoveryCodesEndedMail = (to: string, link: string) =>
  composeMail({
    to,
    link,
    title: 'Get new recovery codes',
    body: 'Turnwell was restored from a backup, which cannot say which of your recovery codes you have used. None of them works now. Your authenticator app still does, unless you replaced it after the backup.',
    action: 'Get new codes',
    note: 'If your codes from the app are refused, ask your admin to reset two-step sign-in.',
  });
