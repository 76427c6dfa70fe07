import {useEffect, useRef} from 'react';

import type {SavedView} from '../../../../contract/schemas/audit';
import {PAGE_LIMIT} from '../../../../contract/schemas/common';
import {serverNow} from '../../clock/serverTime';
import {enqueue} from '../../outbox/outboxActions';
import {useAppDispatch} from '../../redux/hooks';
import type {AppThunk} from '../../redux/storeTypes';
import {savedViews} from './auditWrites';

const reportViews =
  (subject: SavedView['subject'], ids: string[]): AppThunk =>
  (dispatch, getState, {member}) => {
    const at = new Date(serverNow(getState())).toISOString();
    const views = ids
      .filter(id => !member?.replies.hasJustFetched(id))
      .map(id => ({subject, id, at}));
    for (let start = 0; start < views.length; start += PAGE_LIMIT) {
      // A failure to save is already shown above every screen.
      dispatch(enqueue(savedViews(views.slice(start, start + PAGE_LIMIT)))).catch(() => {});
    }
  };

/**
 * Tells the audit log about records that a screen opened from the device's copy; the server logs
 * the ones that it sends. `openingKey` names what was opened, such as the patient's ID.
 */
export const useReportViews = (
  subject: SavedView['subject'],
  openingKey: string,
  shown: readonly {id: string}[] | undefined,
) => {
  const dispatch = useAppDispatch();
  const reportedKey = useRef<string>(undefined);

  useEffect(() => {
    if (shown && reportedKey.current !== openingKey) {
      reportedKey.current = openingKey;
      dispatch(
        reportViews(
          subject,
          shown.map(({id}) => id),
        ),
      );
    }
  }, [dispatch, subject, openingKey, shown]);
};
