import {useMemo} from 'react';

import {
  MAX_PRESCRIPTION_ITEMS,
  type PrescriptionItem,
} from '../../../contract/schemas/prescriptions';
import {putDraft, readDraft} from '../../features/api/prescriptions/draftActions';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppDispatch} from '../../features/redux/hooks';

/** Reads and changes a visit's draft without re-rendering the caller as it changes. */
export const useDraftList = (subject: VisitSubject) => {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      id: subject.visitId,
      limit: MAX_PRESCRIPTION_ITEMS,
      read: () => dispatch(readDraft(subject)).items,
      write: (items: PrescriptionItem[], groupId?: string) => {
        const draft = dispatch(readDraft(subject));
        const groupIds = groupId ? [...new Set([...draft.groupIds, groupId])] : draft.groupIds;
        dispatch(putDraft({...draft, items, groupIds: items.length > 0 ? groupIds : []}));
      },
    }),
    [dispatch, subject],
  );
};
