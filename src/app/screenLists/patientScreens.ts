import CalendarDays from 'lucide-react-native/icons/calendar-days';

import type {ScreenEntry} from '../screenEntry';

export const patientScreens: ScreenEntry[] = [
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
    audience: ['doctor', 'staff', 'patient', 'centre'],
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
