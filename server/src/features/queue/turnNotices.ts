import {millisecondsInMinute} from 'date-fns/constants';

import {isEarly} from '../../../../contract/rules/hours/placement';
import type {NOTICE_SUBJECTS, NoticeKind} from '../../../../contract/schemas/noticeKinds';
import {clinicScope} from '../../shared/access/accessScope';
import {toFamily} from '../../shared/events/audiences';
import type {Work} from '../../shared/work/work';
import {selectActive} from './activeEntries';
import {type EntryRow, NEAR_FRONT_AHEAD, type TokenKeys} from './entries';
import {waitEntries} from './tables';
import {MAY_WAIT_ELSEWHERE, textTurnNear} from './textTurnNear';

const TURN_NEWS_MS = 5 * millisecondsInMinute;

type TurnNotice = {
  [Kind in NoticeKind]: (typeof NOTICE_SUBJECTS)[Kind] extends 'waitEntry' ? Kind : never;
}[NoticeKind];

/** After a move that waited on a device, the patient may well have been seen already. */
export const isTooLateToTell = ({now, doneAt}: Work) =>
  now.getTime() - Date.parse(doneAt) > TURN_NEWS_MS;

export const notifyPatient = (
  work: Work,
  kind: TurnNotice,
  entry: TokenKeys,
  values?: Record<string, string>,
) => {
  if (!isTooLateToTell(work)) {
    work.notify(kind, entry, [toFamily(entry.patientId)], {token: String(entry.token), ...values});
  }
};

export const notifyTurnNear = async (
  work: Work,
  entry: TokenKeys & {bookedFor?: string | null},
  peopleAhead: number,
) => {
  // Walk-ins will yet pass someone who is early for a booking, so their one text is kept for later.
  if (isTooLateToTell(work) || isEarly(entry, work.now)) {
    return;
  }
  notifyPatient(work, 'twoAhead', entry, {ahead: String(peopleAhead)});
  const [told] = await clinicScope(work, entry.clinicId)
    .update(waitEntries, entry.id, {wasToldTwoAhead: true})
    .returning({mayWaitElsewhere: MAY_WAIT_ELSEWHERE});
  if (told?.mayWaitElsewhere && work.services.sms) {
    await textTurnNear(work, entry);
  }
};

/**
 * After a move, tells those who now have at most two people ahead and do not know it yet. `before`
 * is the queue before the move, with any entry that has come back into it.
 */
export const notifyMovedUp = async (work: Work, before: EntryRow[]) => {
  const untold = before.find(entry => !entry.wasToldTwoAhead);
  if (!untold) {
    return;
  }
  const scope = clinicScope(work, untold.clinicId);
  const waiting = (await selectActive(scope, untold)).filter(({status}) => status === 'waiting');
  for (const [peopleAhead, entry] of waiting.slice(0, NEAR_FRONT_AHEAD + 1).entries()) {
    if (!entry.wasToldTwoAhead) {
      await notifyTurnNear(work, entry, peopleAhead);
    }
  }
};
