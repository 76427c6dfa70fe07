import type {ScreenEntry} from '../screenEntry';

export const transfersScreens: ScreenEntry[] = [
  {
    name: 'Summary',
    load: () => import('../../screens/staff/SummaryScreen').then(m => m.SummaryScreen),
    path: 'summary',
    titleKey: 'transfers:summary.title',
    audience: ['admin'],
  },
  {
    name: 'AuditLog',
    load: () => import('../../screens/staff/AuditLogScreen').then(m => m.AuditLogScreen),
    path: 'audit-log',
    titleKey: 'transfers:audit.title',
    audience: ['admin'],
  },
  {
    name: 'Export',
    load: () => import('../../screens/staff/ExportScreen').then(m => m.ExportScreen),
    path: 'export',
    titleKey: 'transfers:export.title',
    audience: ['admin'],
  },
];
