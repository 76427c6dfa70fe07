import {useContext, useLayoutEffect, useRef} from 'react';

import {PAGE_LIMIT} from '../../../../contract/pageLimits';
import type {SavedView} from '../../../../contract/schemas/audit';
import type {ReadSubject} from '../../../../contract/schemas/auditActions';
import {ScreenShownContext, whenShown} from '../../../shared/ui/screen/useIsScreenShown';
import {joinOpening} from '../../cache/openings';
import type {TagType} from '../../cache/tags';
import {serverNow} from '../../clock/serverTime';
import {enqueue} from '../../outbox/outboxActions';
import {useAppDispatch} from '../../redux/hooks';
import type {AppThunk} from '../../redux/storeTypes';
import {savedViews} from './auditWrites';

const TAGS: Record<ReadSubject, TagType> = {
  bill: 'Bill',
  appointment: 'Appointment',
  chart: 'Chart',
  followUp: 'FollowUp',
  labValue: 'LabValue',
  letter: 'Letter',
  order: 'Order',
  patient: 'Patient',
  prescription: 'Prescription',
  recall: 'Recall',
  report: 'Report',
  visit: 'Visit',
  vitals: 'Vitals',
};

const unreported: SavedView[] = [];

const reportViews =
  (subject: ReadSubject, ids: string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const at = new Date(serverNow(getState())).toISOString();
    unreported.push(...ids.map(id => ({subject, id, at})));
    // Everything that one screen opens goes in one request.
    await Promise.resolve();
    while (unreported.length > 0) {
      // A failure to save is already shown above every screen.
      dispatch(enqueue(savedViews(unreported.splice(0, PAGE_LIMIT)))).catch(() => {});
    }
  };

/**
 * Says that this screen shows a read, so that the audit log has it as a view: from the server when
 * it is fetched, and from here when `stored` came from the device's copy. `key` is a part of the
 * read's path or a value in its query, such as the patient's ID.
 */
export const useReportViews = (
  subject: ReadSubject,
  key: string,
  stored?: readonly {id: string}[],
) => {
  const dispatch = useAppDispatch();
  const isShown = useContext(ScreenShownContext);
  const logged = useRef(new Set<string>());

  // A preloaded screen holds no opening, or the next look at its records would go unlogged.
  useLayoutEffect(() => {
    let opening: ReturnType<typeof joinOpening> | undefined;
    const cancel = whenShown(isShown, () => {
      opening = joinOpening(TAGS[subject], key, isShown.get);
      logged.current = opening.loggedIds;
    });
    return () => {
      cancel?.();
      opening?.leave();
    };
  }, [subject, key, isShown]);

  // A preloaded screen may be shown for another patient. A plain effect would be cancelled too late.
  useLayoutEffect(() => {
    const report = () => {
      const ids = (stored ?? []).map(({id}) => id).filter(id => !logged.current.has(id));
      ids.forEach(id => logged.current.add(id));
      void dispatch(reportViews(subject, ids));
    };
    return whenShown(isShown, report);
  }, [dispatch, subject, key, isShown, stored]);
};
