import type {FollowUpInterval} from '../../../../contract/rules/followUps';
import {defineDraft} from '../../drafts/defineDraft';
import type {VisitSubject} from './visitWrites';

export type PlannedTest = {
  id: string;
  testType: string;
  /** Null is any lab. Undefined leaves it to the usual centre for this test. */
  centreId?: string | null;
};

export type VisitPlan = Pick<VisitSubject, 'visitId' | 'patientId'> & {
  tests: PlannedTest[];
  followUp?: {id: string; interval: FollowUpInterval};
};

/** By visit: tests and a follow-up that a group drafted. They stay on the device until they are sent. */
export const visitPlans = defineDraft<VisitPlan>('visitPlan');

/** A plan with nothing left in it is removed. */
export const changePlan = (
  {visitId, patientId}: Pick<VisitSubject, 'visitId' | 'patientId'>,
  change: (plan: VisitPlan) => Partial<VisitPlan>,
) =>
  visitPlans.update(visitId, (before = {visitId, patientId, tests: []}) => {
    const plan = {...before, ...change(before)};
    return plan.tests.length > 0 || plan.followUp ? plan : undefined;
  });

/** A plan in a group's terms. */
export const toExtras = (plan?: VisitPlan) => ({
  tests: plan?.tests.map(({testType}) => testType) ?? [],
  followUpInterval: plan?.followUp?.interval ?? null,
});
