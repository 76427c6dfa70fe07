import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type {ScreenEntry} from '../screenEntry';

export const accountsScreens: ScreenEntry[] = [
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
  {
    name: 'Admin',
    load: () => import('../../screens/staff/AdminScreen').then(m => m.AdminScreen),
    path: 'admin',
    titleKey: 'common:tabs.admin',
    audience: ['staff', 'admin'],
    tab: {icon: ShieldCheck},
  },
  {
    name: 'Members',
    load: () => import('../../screens/staff/MembersScreen').then(m => m.MembersScreen),
    path: 'members',
    titleKey: 'admin:members.title',
    audience: ['admin', 'centreAdmin'],
  },
  {
    name: 'Account',
    load: () => import('../../screens/account/AccountScreen').then(m => m.AccountScreen),
    path: 'account',
    titleKey: 'accounts:account.title',
    audience: ['doctor', 'staff', 'patient', 'centre'],
  },
  {
    name: 'Sessions',
    load: () => import('../../screens/account/SessionsScreen').then(m => m.SessionsScreen),
    path: 'sessions',
    titleKey: 'accounts:sessions.title',
    audience: ['doctor', 'staff', 'patient', 'centre'],
  },
];
