import Hourglass from 'lucide-react-native/icons/hourglass';
import ListOrdered from 'lucide-react-native/icons/list-ordered';

import {TEAM} from '../../../contract/schemas/team';
import type {ScreenEntry} from '../screenEntry';

export const queueScreens: ScreenEntry[] = [
  {
    name: 'Queue',
    load: () => import('../../screens/doctor/QueueScreen').then(m => m.QueueScreen),
    path: 'queue',
    titleKey: 'common:tabs.queue',
    audience: ['doctor'],
    tab: {icon: ListOrdered},
  },
  {
    name: 'Waitlist',
    load: () => import('../../screens/staff/WaitlistScreen').then(m => m.WaitlistScreen),
    path: 'waitlist',
    titleKey: 'common:tabs.waitlist',
    audience: TEAM,
    tab: {icon: ListOrdered},
  },
  {
    name: 'CheckIn',
    load: () => import('../../screens/staff/CheckInScreen').then(m => m.CheckInScreen),
    path: 'check-in',
    titleKey: 'queue:checkIn.title',
    audience: TEAM,
  },
  {
    name: 'Wait',
    load: () => import('../../screens/patient/WaitScreen').then(m => m.WaitScreen),
    path: 'wait',
    titleKey: 'common:tabs.wait',
    audience: ['patient'],
    tab: {icon: Hourglass},
  },
  {
    name: 'TokenLink',
    load: () => import('../../screens/patient/TokenLinkScreen').then(m => m.TokenLinkScreen),
    path: 't/:key',
    titleKey: 'wait:token',
    audience: ['public'],
  },
  {
    name: 'Display',
    load: () => import('../../screens/patient/DisplayScreen').then(m => m.DisplayScreen),
    path: 'display/:key',
    titleKey: 'wait:display.title',
    audience: ['public'],
  },
];
