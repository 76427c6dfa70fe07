export const ORDER_STATUSES = ['ordered', 'received', 'resulted', 'cancelled'] as const;
