import {createSelector} from '@reduxjs/toolkit';

import {dueDateAfter} from '../../../contract/rules/followUps';
import {usualCentre} from '../../../contract/rules/usualCentre';
import type {Centre} from '../../../contract/schemas/centres';
import {selectLastCentreId, selectTestCentres} from '../../features/api/centres/useCentres';
import {setFollowUp} from '../../features/api/followUps/followUpWrites';
import {placeOrders, toDestination} from '../../features/api/orders/orderWrites';
import {changePlan, type PlannedTest, visitPlans} from '../../features/api/visits/visitPlan';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {clinicToday} from '../../features/clock/serverTime';
import {enqueue} from '../../features/outbox/outboxActions';
import type {NewWrite} from '../../features/outbox/write';
import type {AppThunk} from '../../features/redux/storeTypes';
import {selectHours} from '../../features/session/sessionSlice';

/** A centre of null is any lab. */
export type Referral = {centre: Centre | null; tests: PlannedTest[]};

/** A visit's drafted tests, by where they will go. */
export const selectReferrals = createSelector(
  [visitPlans.select, selectTestCentres, selectLastCentreId],
  (plan, centres, lastId): Referral[] => {
    const tests = plan?.tests ?? [];
    const centreOf = ({testType, centreId}: PlannedTest) =>
      centreId === undefined
        ? usualCentre(testType, centres, lastId)
        : (centres.find(({id}) => id === centreId) ?? null);
    return [...new Set(tests.map(centreOf))].map(centre => ({
      centre,
      tests: tests.filter(test => centreOf(test) === centre),
    }));
  },
);

/** Queues a visit's drafted tests and follow-up, all or none. */
export const sendPlan =
  (subject: VisitSubject): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const state = getState();
    const {tests: sent = [], followUp} = visitPlans.select(state, subject.visitId) ?? {};
    // A centre goes last, so that one printed test does not make any lab the doctor's usual choice.
    const writes: NewWrite[] = [...selectReferrals(state, subject.visitId)]
      .sort((one, other) => Number(Boolean(one.centre)) - Number(Boolean(other.centre)))
      .map(({centre, tests}) =>
        placeOrders({
          ...subject,
          ...toDestination(centre),
          note: '',
          tests: tests.map(({id, testType}) => ({id, testType})),
        }),
      );
    if (followUp) {
      const doctorId = state.session.member?.id ?? '';
      const hours = selectHours(state, state.session.member?.id);
      const dueDate = dueDateAfter(clinicToday(state), followUp.interval, hours);
      writes.push(setFollowUp({...subject, id: followUp.id, doctorId, dueDate, note: ''}));
    }
    const [first, ...more] = writes;
    if (first) {
      await dispatch(enqueue(first, ...more));
      dispatch(
        changePlan(subject, plan => ({
          tests: plan.tests.filter(({id}) => !sent.some(test => test.id === id)),
          followUp: followUp ? undefined : plan.followUp,
        })),
      );
    }
  };
