import UserRound from 'lucide-react-native/icons/user-round';

import {ROLES} from '../../../contract/schemas/team';
import type {ScreenEntry} from '../screenEntry';

export const accountScreens: ScreenEntry[] = [
  {
    name: 'Account',
    load: () => import('../../screens/account/AccountScreen').then(m => m.AccountScreen),
    path: 'account',
    titleKey: 'accounts:account.title',
    audience: ROLES,
  },
  {
    name: 'Profile',
    load: () => import('../../screens/patient/OwnProfileScreen').then(m => m.OwnProfileScreen),
    path: 'profile',
    titleKey: 'common:tabs.profile',
    audience: ['patient'],
    tab: {icon: UserRound},
  },
  {
    name: 'Sessions',
    load: () => import('../../screens/account/SessionsScreen').then(m => m.SessionsScreen),
    path: 'sessions',
    titleKey: 'accounts:sessions.title',
    audience: ROLES,
  },
  {
    name: 'Notices',
    load: () => import('../../screens/records/NoticesScreen').then(m => m.NoticesScreen),
    path: 'notices',
    titleKey: 'notices:title',
    audience: ROLES,
  },
  {
    name: 'Outbox',
    load: () => import('../../screens/outbox/OutboxScreen').then(m => m.OutboxScreen),
    path: 'outbox',
    titleKey: 'outbox:title',
    audience: ROLES,
  },
  {
    name: 'UnfinishedForms',
    load: () =>
      import('../../screens/outbox/UnfinishedFormsScreen').then(m => m.UnfinishedFormsScreen),
    path: 'unfinished-forms',
    titleKey: 'outbox:forms.title',
    audience: ROLES,
  },
];
