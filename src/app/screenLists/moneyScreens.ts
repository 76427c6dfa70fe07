import type {ScreenEntry} from '../screenEntry';

export const moneyScreens: ScreenEntry[] = [
  {
    name: 'ToPay',
    load: () => import('../../screens/staff/ToPayScreen').then(m => m.ToPayScreen),
    path: 'to-pay',
    titleKey: 'bills:toPay.title',
    audience: ['doctor', 'staff'],
  },
  {
    name: 'CashBook',
    load: () => import('../../screens/staff/CashBookScreen').then(m => m.CashBookScreen),
    path: 'cash-book',
    titleKey: 'bills:cashBook.title',
    audience: ['doctor', 'staff'],
  },
  {
    name: 'PatientBills',
    load: () => import('../../screens/records/PatientBillsScreen').then(m => m.PatientBillsScreen),
    path: 'patients/:patientId/bills',
    titleKey: 'bills:bills',
    audience: ['doctor', 'staff'],
  },
  {
    name: 'Fees',
    load: () => import('../../screens/staff/FeesScreen').then(m => m.FeesScreen),
    path: 'fees',
    titleKey: 'bills:fees.title',
    audience: ['admin'],
  },
];
