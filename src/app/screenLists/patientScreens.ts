import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRound from 'lucide-react-native/icons/user-round';

import {ROLES} from '../../../contract/schemas/accounts';
import type {ScreenEntry} from '../screenEntry';

export const patientScreens: ScreenEntry[] = [
  {
    name: 'Wait',
    load: () => import('../../screens/patient/WaitScreen').then(m => m.WaitScreen),
    path: 'wait',
    titleKey: 'common:tabs.wait',
    audience: ['patient'],
    tab: {icon: Hourglass},
  },
  {
    name: 'MyRecords',
    load: () => import('../../screens/patient/MyRecordsScreen').then(m => m.MyRecordsScreen),
    path: 'records',
    titleKey: 'common:tabs.myRecords',
    audience: ['patient'],
    tab: {icon: FolderHeart},
  },
  {
    name: 'Profile',
    load: () => import('../../screens/patient/ProfileScreen').then(m => m.ProfileScreen),
    path: 'profile',
    titleKey: 'common:tabs.profile',
    audience: ['patient'],
    tab: {icon: UserRound},
  },
  {
    name: 'Notices',
    load: () => import('../../screens/records/NoticesScreen').then(m => m.NoticesScreen),
    path: 'notices',
    titleKey: 'notices:title',
    audience: ROLES,
  },
  {
    name: 'FollowUps',
    load: () => import('../../screens/staff/FollowUpsScreen').then(m => m.FollowUpsScreen),
    path: 'follow-ups',
    titleKey: 'common:tabs.followUps',
    audience: ['staff', 'doctor'],
    tab: {icon: CalendarDays},
  },
  {
    name: 'DisplayLinks',
    load: () => import('../../screens/staff/DisplayLinksScreen').then(m => m.DisplayLinksScreen),
    path: 'displays',
    titleKey: 'wait:displayLinks.title',
    audience: ['admin'],
  },
  {
    name: 'PrescriptionPdf',
    load: () =>
      import('../../screens/records/PrescriptionPdfScreen').then(m => m.PrescriptionPdfScreen),
    path: 'prescriptions/:prescriptionId/pdf',
    titleKey: 'wait:pdf.title',
    audience: ROLES,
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
