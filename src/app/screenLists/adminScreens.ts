import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type {ScreenEntry} from '../screenEntry';

export const adminScreens: ScreenEntry[] = [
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
    name: 'Centres',
    load: () => import('../../screens/staff/CentresScreen').then(m => m.CentresScreen),
    path: 'centres',
    titleKey: 'centres:partners.title',
    audience: ['admin'],
  },
  {
    name: 'DisplayLinks',
    load: () => import('../../screens/staff/DisplayLinksScreen').then(m => m.DisplayLinksScreen),
    path: 'displays',
    titleKey: 'wait:displayLinks.title',
    audience: ['admin'],
  },
  {
    name: 'Summary',
    load: () => import('../../screens/staff/SummaryScreen').then(m => m.SummaryScreen),
    path: 'summary',
    titleKey: 'summary:title',
    audience: ['admin'],
  },
  {
    name: 'AuditLog',
    load: () => import('../../screens/staff/AuditLogScreen').then(m => m.AuditLogScreen),
    path: 'audit-log',
    titleKey: 'audit:title',
    audience: ['admin'],
  },
  {
    name: 'Import',
    load: () => import('../../screens/staff/ImportScreen').then(m => m.ImportScreen),
    path: 'import/:kind',
    titleKey: 'imports:title',
    audience: ['admin'],
  },
  {
    name: 'Export',
    load: () => import('../../screens/staff/ExportScreen').then(m => m.ExportScreen),
    path: 'export',
    titleKey: 'exports:title',
    audience: ['admin'],
  },
];
