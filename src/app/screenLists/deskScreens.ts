import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Users from 'lucide-react-native/icons/users';

import type {ScreenEntry} from '../screenEntry';

const TEAM = ['doctor', 'staff'] as const;

export const deskScreens: ScreenEntry[] = [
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
    name: 'Patients',
    load: () => import('../../screens/staff/PatientsScreen').then(m => m.PatientsScreen),
    path: 'patients',
    titleKey: 'common:tabs.patients',
    audience: TEAM,
    tab: {icon: Users},
  },
  {
    name: 'CheckIn',
    load: () => import('../../screens/staff/CheckInScreen').then(m => m.CheckInScreen),
    path: 'check-in',
    titleKey: 'queue:checkIn.title',
    audience: TEAM,
  },
  {
    name: 'RegisterPatient',
    load: () =>
      import('../../screens/staff/RegisterPatientScreen').then(m => m.RegisterPatientScreen),
    path: 'register',
    titleKey: 'patients:register',
    audience: TEAM,
  },
  {
    name: 'MergePatients',
    load: () => import('../../screens/staff/MergePatientsScreen').then(m => m.MergePatientsScreen),
    path: 'patients/:patientId/merge',
    titleKey: 'patients:merge.title',
    audience: TEAM,
  },
];
