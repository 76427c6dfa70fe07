import type {OrderStatus} from './orders';

export const INBOX_VIEWS = ['incoming', 'done'] as const;

export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = ['ordered', 'received'];
