import {useCallback} from 'react';
import {v4 as newId} from 'uuid';

import {isActiveFollowUp, soonerOf} from '../../../contract/rules/followUps';
import {adviceList, diagnosisList, isSameText} from '../../../contract/rules/visits/textList';
import type {Group} from '../../../contract/schemas/groups';
import {MAX_TESTS_AT_ONCE} from '../../../contract/schemas/orders';
import {
  MAX_ADVICE_LENGTH,
  MAX_DIAGNOSIS_LENGTH,
  type Visit,
} from '../../../contract/schemas/visits';
import {followUpsApi} from '../../features/api/followUps/followUpsApi';
import {selectVisitOrders} from '../../features/api/orders/selectVisitOrders';
import {selectVisitAsTyped, typeDiagnosis, typeText} from '../../features/api/visits/typedText';
import {changePlan, visitPlans} from '../../features/api/visits/visitPlan';
import {useAppStore} from '../../features/redux/hooks';
import type {RootState} from '../../features/redux/storeTypes';
import {useToaster} from '../../features/toasts/useToaster';

const selectHasFollowUp = (state: RootState, {id, patientId}: Visit) => {
  const {endpoints, pending} = followUpsApi;
  const stored = endpoints.followUps.select({view: 'active', patientId})(state).data?.pages[0]
    ?.items;
  return pending
    .apply(stored ?? [], pending.selectWrites(state))
    .some(followUp => followUp.visitId === id && isActiveFollowUp(followUp));
};

/** Drafts what a group carries beside its medicines. What the visit already has is left as it is. */
export const useApplyGroup = (visit: Visit) => {
  const {dispatch, getState} = useAppStore();
  const toaster = useToaster();

  return useCallback(
    (group: Group) => {
      const state = getState();
      const fits = ({length}: {length: number}, limit: number, code: 'too_long' | 'too_many') => {
        if (length > limit) {
          toaster.problem({code, values: {limit}});
        }
        return length <= limit;
      };

      const written = selectVisitAsTyped(state, visit);
      const diagnosis = diagnosisList.add(written.diagnosis, group.diagnosis);
      if (group.diagnosis && fits(diagnosis, MAX_DIAGNOSIS_LENGTH, 'too_long')) {
        dispatch(typeDiagnosis(visit, diagnosis));
      }
      const advice = adviceList.add(written.advice, group.advice);
      if (group.advice && fits(advice, MAX_ADVICE_LENGTH, 'too_long')) {
        dispatch(typeText(visit, {advice}));
      }

      const planned = visitPlans.select(state, visit.id)?.tests ?? [];
      const known = [...planned, ...selectVisitOrders(state, visit)];
      const added = group.tests
        .filter(test => !known.some(({testType}) => isSameText(testType, test)))
        .map(testType => ({id: newId(), testType}));
      const tests = [...planned, ...added];
      const interval = selectHasFollowUp(state, visit) ? null : group.followUpInterval;
      if (added.length > 0 || interval) {
        dispatch(
          changePlan({visitId: visit.id, patientId: visit.patientId}, ({followUp}) => ({
            tests: fits(tests, MAX_TESTS_AT_ONCE, 'too_many') ? tests : planned,
            followUp: interval
              ? {id: followUp?.id ?? newId(), interval: soonerOf(interval, followUp?.interval)}
              : followUp,
          })),
        );
      }
    },
    [dispatch, getState, toaster, visit],
  );
};
