import type {ReactNode} from 'react';

import type {EmptyStateProps} from '../../shared/ui/EmptyState';

export type InboxView = 'incoming' | 'done';
export type InboxListProps = {
  view: InboxView;
  q?: string;
  header: ReactNode;
  empty: EmptyStateProps;
};
