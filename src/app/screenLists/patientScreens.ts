import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import Users from 'lucide-react-native/icons/users';

import {TEAM} from '../../../contract/schemas/team';
import type {ScreenEntry} from '../screenEntry';

export const patientScreens: ScreenEntry[] = [
  {
    name: 'Patients',
    load: () => import('../../screens/staff/PatientsScreen').then(m => m.PatientsScreen),
    path: 'patients',
    titleKey: 'common:tabs.patients',
    audience: TEAM,
    tab: {icon: Users},
  },
  {
    name: 'PatientDetail',
    load: () =>
      import('../../screens/records/PatientDetailScreen').then(m => m.PatientDetailScreen),
    path: 'patients/:patientId',
    titleKey: 'records:patient.title',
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
  {
    name: 'Recall',
    load: () => import('../../screens/staff/RecallScreen').then(m => m.RecallScreen),
    path: 'recall',
    titleKey: 'recall:title',
    audience: TEAM,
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
    name: 'FollowUps',
    load: () => import('../../screens/staff/FollowUpsScreen').then(m => m.FollowUpsScreen),
    path: 'follow-ups',
    titleKey: 'common:tabs.followUps',
    audience: TEAM,
    tab: {icon: CalendarDays},
  },
  {
    name: 'BookFor',
    load: () => import('../../screens/staff/BookForScreen').then(m => m.BookForScreen),
    path: 'book',
    titleKey: 'appointments:book.forWhom',
    audience: TEAM,
  },
  {
    name: 'Book',
    load: () => import('../../screens/records/BookScreen').then(m => m.BookScreen),
    path: 'book/:patientId',
    titleKey: 'appointments:title',
    audience: [...TEAM, 'patient'],
  },
  {
    name: 'Hours',
    load: () => import('../../screens/staff/HoursScreen').then(m => m.HoursScreen),
    path: 'hours',
    titleKey: 'appointments:hours.title',
    audience: TEAM,
  },
  {
    name: 'Displaced',
    load: () => import('../../screens/staff/DisplacedScreen').then(m => m.DisplacedScreen),
    path: 'visits-to-move',
    titleKey: 'appointments:displaced.title',
    audience: TEAM,
  },
];
