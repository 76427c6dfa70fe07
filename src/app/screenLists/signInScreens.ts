import type {ScreenEntry} from '../screenEntry';

export const signInScreens: ScreenEntry[] = [
  {
    name: 'Start',
    load: () => import('../../screens/auth/StartScreen').then(m => m.StartScreen),
    path: 'start',
    titleKey: 'common:appName',
    audience: ['signedOut'],
  },
  {
    name: 'Lock',
    load: () => import('../../screens/auth/LockScreen').then(m => m.LockScreen),
    path: 'locked',
    titleKey: 'accounts:lock.title',
    audience: ['locked'],
  },
  {
    name: 'LinkRecord',
    load: () => import('../../screens/auth/LinkRecordScreen').then(m => m.LinkRecordScreen),
    path: 'link',
    titleKey: 'accounts:link.title',
    audience: ['unlinked'],
  },
  {
    name: 'TwoStepNeeded',
    load: () => import('../../screens/auth/TwoStepNeededScreen').then(m => m.TwoStepNeededScreen),
    path: 'two-step',
    titleKey: 'accounts:twoStep.title',
    audience: ['needsTwoStep'],
  },
  {
    name: 'EmailSignIn',
    load: () => import('../../screens/auth/EmailSignInScreen').then(m => m.EmailSignInScreen),
    path: 'sign-in',
    titleKey: 'accounts:signIn',
    audience: ['signedOut'],
  },
  {
    name: 'PhoneSignIn',
    load: () => import('../../screens/auth/PhoneSignInScreen').then(m => m.PhoneSignInScreen),
    path: 'phone',
    titleKey: 'accounts:signIn',
    audience: ['signedOut', 'locked'],
  },
  {
    name: 'ForgotPassword',
    load: () => import('../../screens/auth/ForgotPasswordScreen').then(m => m.ForgotPasswordScreen),
    path: 'forgot',
    titleKey: 'accounts:forgot.title',
    audience: ['public'],
  },
  {
    name: 'ResetPassword',
    load: () => import('../../screens/auth/ResetPasswordScreen').then(m => m.ResetPasswordScreen),
    path: 'reset',
    titleKey: 'accounts:reset.title',
    audience: ['public'],
  },
  {
    name: 'AcceptInvite',
    load: () => import('../../screens/auth/AcceptInviteScreen').then(m => m.AcceptInviteScreen),
    path: 'invite',
    titleKey: 'accounts:invite.title',
    audience: ['public'],
  },
  {
    name: 'CreateClinic',
    load: () => import('../../screens/auth/CreateClinicScreen').then(m => m.CreateClinicScreen),
    path: 'new-clinic',
    titleKey: 'accounts:newClinic.title',
    audience: ['signedOut'],
  },
];
