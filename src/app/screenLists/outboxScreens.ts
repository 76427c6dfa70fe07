import type {ScreenEntry} from '../screenEntry';

export const outboxScreens: ScreenEntry[] = [
  {
    name: 'Outbox',
    load: () => import('../../screens/outbox/OutboxScreen').then(module => module.OutboxScreen),
    path: 'outbox',
    titleKey: 'outbox:title',
    audience: ['doctor', 'staff', 'patient', 'centre'],
  },
];
