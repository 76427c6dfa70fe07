import {dateAt} from '../../../../contract/rules/calendar';
import {withoutItems} from '../../../../contract/rules/chart/medicineHistory';
import type {PatientChart, StoredMedicineHistory} from '../../../../contract/schemas/chart';
import {definePending} from '../../outbox/definePending';
import {needsAttention} from '../../outbox/write';
import {placeOrders} from '../orders/orderWrites';
import {cancelPrescription, finalise, isReplacedBy} from '../prescriptions/prescriptionWrites';
import {addCondition, addFromElsewhere, changeCondition, stopMedicine} from './chartWrites';

type Context = {memberId: string; memberName: string; utcOffsetMin?: number};
type Changes = Omit<StoredMedicineHistory, 'summary'>;

/** Unless the server has dated it, a change follows all that are known, whatever the clock says. */
const withChange = <List extends keyof Changes>(
  {medicineHistory: history}: PatientChart,
  list: List,
  change: Omit<Changes[List][number], 'at'> & {id: string; at?: string},
) => {
  const known = [...history.prescriptions, ...history.fromElsewhere, ...history.stops];
  const times = [history.summary?.until ?? 0, ...known.map(({at}) => at)];
  const next = new Date(Math.max(...times.map(at => new Date(at).getTime())) + 1).toISOString();
  return (
    !known.some(({id}) => id === change.id) && {
      medicineHistory: {...history, [list]: [{...change, at: change.at ?? next}, ...history[list]]},
    }
  );
};

const toEntry = (queuedAt: string, {utcOffsetMin, ...member}: Context) => ({
  ...member,
  date: dateAt(queuedAt, utcOffsetMin),
});

export const pendingChart = definePending<PatientChart, Context>(({update, evenIfFailed}) => [
  update(
    addCondition,
    ({input, reply, queuedAt}, {id, conditions}, context) =>
      id === input.patientId &&
      !conditions.some(known => known.id === input.id) && {
        conditions: [
          reply ?? {...input, ...toEntry(queuedAt, context), status: 'active'},
          ...conditions,
        ],
      },
  ),
  update(changeCondition, ({input: {id, status}}, {conditions}) => ({
    conditions: conditions.map(each => (each.id === id ? {...each, status} : each)),
  })),
  update(
    addFromElsewhere,
    ({input, reply, queuedAt}, chart, context) =>
      chart.id === input.patientId &&
      withChange(chart, 'fromElsewhere', reply ?? {...input, ...toEntry(queuedAt, context)}),
  ),
  update(
    stopMedicine,
    ({input, reply, queuedAt}, chart, context) =>
      chart.id === input.patientId &&
      withChange(chart, 'stops', reply ?? {...input, ...toEntry(queuedAt, context)}),
  ),
  update(
    finalise,
    ({input}, {medicineHistory}) =>
      input.replaced !== undefined && {
        medicineHistory: withoutItems(medicineHistory, (id, item) => isReplacedBy(input, id, item)),
      },
  ),
  // One that waits will reach the pharmacy ahead of the next. One that is stuck may yet be taken.
  evenIfFailed(
    update(
      finalise,
      ({input: {draft, date, confirmed}, reply, status}, chart, {memberId}) =>
        chart.id === draft.patientId &&
        status !== 'refused' &&
        withChange(chart, 'prescriptions', {
          ...draft,
          doctorId: memberId,
          status: needsAttention({status}) ? 'draft' : 'sent',
          pharmacyId: draft.pharmacyId ?? null,
          notSupplied: [],
          confirmedWarnings: confirmed,
          date,
          at: reply?.sentAt ?? undefined,
        }),
    ),
  ),
  update(cancelPrescription, ({input}, {medicineHistory}) => ({
    medicineHistory: withoutItems(
      medicineHistory,
      (id, item) => id === input.prescription.id && !(input.keepsGivenHere && item.isGivenHere),
    ),
  })),
  update(
    placeOrders,
    ({input}, {id, orderedTests}) =>
      id === input.patientId && {
        orderedTests: [...orderedTests, ...input.tests.map(test => test.testType)],
      },
  ),
]);
