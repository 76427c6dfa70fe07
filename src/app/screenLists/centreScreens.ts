import CircleCheck from 'lucide-react-native/icons/circle-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Inbox from 'lucide-react-native/icons/inbox';

import {ROLES} from '../../../contract/schemas/team';
import {useCentreInboxCount, useDoctorInboxCount} from '../../features/api/orders/useInboxCount';
import type {ScreenEntry} from '../screenEntry';

export const centreScreens: ScreenEntry[] = [
  {
    name: 'Orders',
    load: () => import('../../screens/doctor/OrdersScreen').then(m => m.OrdersScreen),
    path: 'orders',
    titleKey: 'common:tabs.orders',
    audience: ['doctor'],
    tab: {icon: FlaskConical, useBadge: useDoctorInboxCount},
  },
  {
    name: 'Incoming',
    load: () => import('../../screens/centre/IncomingScreen').then(m => m.IncomingScreen),
    path: 'incoming',
    titleKey: 'common:tabs.incoming',
    audience: ['centre'],
    tab: {icon: Inbox, useBadge: useCentreInboxCount},
  },
  {
    name: 'Done',
    load: () => import('../../screens/centre/DoneScreen').then(m => m.DoneScreen),
    path: 'done',
    titleKey: 'common:tabs.done',
    audience: ['centre'],
    tab: {icon: CircleCheck},
  },
  {
    name: 'Order',
    load: () => import('../../screens/records/OrderScreen').then(m => m.OrderScreen),
    path: 'orders/:orderId',
    titleKey: 'centres:order.title',
    audience: ['doctor', 'staff', 'centre'],
  },
  {
    name: 'Report',
    load: () => import('../../screens/records/ReportScreen').then(m => m.ReportScreen),
    path: 'reports/:reportId',
    titleKey: 'centres:report.title',
    audience: ROLES,
  },
  {
    name: 'Dispense',
    load: () => import('../../screens/centre/DispenseScreen').then(m => m.DispenseScreen),
    path: 'dispense/:prescriptionId',
    titleKey: 'centres:dispense.title',
    audience: ['centre'],
  },
  {
    name: 'OwnCentre',
    load: () => import('../../screens/centre/OwnCentreScreen').then(m => m.OwnCentreScreen),
    path: 'centre',
    titleKey: 'centres:own.title',
    audience: ['centre'],
  },
];
