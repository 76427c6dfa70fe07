import type {SavedView} from '../../../../contract/schemas/audit';
import {toRequest} from '../../http/request';
import {defineWrite} from '../../outbox/defineWrite';

export const savedViews = defineWrite('savedViews', (views: SavedView[]) => ({
  ...toRequest('POST /audit/views', {views}),
  isSafeToRepeat: true,
}));
