import type {ReactNode} from 'react';

import type {InboxView} from '../../../contract/schemas/pharmacyInbox';
import type {EmptyStateProps} from '../../shared/ui/EmptyState';

export type InboxListProps = {
  view: InboxView;
  q?: string;
  header: ReactNode;
  empty: EmptyStateProps;
};
