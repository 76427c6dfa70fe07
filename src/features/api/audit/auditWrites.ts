import type {SavedView} from '../../../../contract/schemas/audit';
import {defineWrite} from '../../outbox/defineWrite';

export const savedViews = defineWrite<SavedView[]>('savedViews', views => ({
  method: 'POST',
  path: '/audit/views',
  body: {views},
  isSafeToRepeat: true,
}));
