import {listSuperseded} from '../../../../contract/rules/chart/listSuperseded';
import {withoutItems} from '../../../../contract/rules/chart/medicineHistory';
import {toPrintedItem} from '../../../../contract/rules/directions/toPrintedItem';
import {toVisitSheet} from '../../../../contract/rules/paper/toVisitSheet';
import {statedWeight} from '../../../../contract/rules/patients/statedWeight';
import type {PatientChart} from '../../../../contract/schemas/chart';
import type {PrintedItem} from '../../../../contract/schemas/prescriptions';
import type {Vitals} from '../../../../contract/schemas/visits';
import type {definePending} from '../../outbox/definePending';
import type {AppThunk, RootState} from '../../redux/storeTypes';
import {chartApi} from '../chart/chartApi';
import {EMPTY_CHART} from '../chart/emptyChart';
import {followUpsApi} from '../followUps/followUpsApi';
import {selectSafetyKnowledge} from '../medicines/medicinesApi';
import {selectFindMedicine} from '../medicines/selectMedicines';
import {awaitedFilter, ordersApi} from '../orders/ordersApi';
import {selectPatient} from '../patients/selectPatients';
import {prescriptionsApi, type ShownPrescription} from '../prescriptions/prescriptionsApi';
import {finalise, listReplacedIds} from '../prescriptions/prescriptionWrites';
import {visitsApi} from '../visits/visitsApi';
import type {VisitSubject} from '../visits/visitWrites';
import {vitalsApi} from '../vitals/vitalsApi';
import type {SavedPage} from './paperDocument';
import {readSaved} from '../../cache/readSaved';

const selectRows = <Row extends {patientId: string}>(
  state: RootState,
  {pending}: {pending: ReturnType<typeof definePending<Row>>},
  patientId: string,
  saved?: {pages: {items: NoInfer<Row>[]}[]},
) =>
  pending
    .apply(saved?.pages.flatMap(page => page.items) ?? [], pending.selectWrites(state))
    .filter(row => row.patientId === patientId);

const selectChart = (
  state: RootState,
  saved: PatientChart,
  writes = chartApi.pending.selectWrites(state),
) => {
  const {member, clinic} = state.session;
  const context = {memberId: member?.id ?? '', memberName: '', utcOffsetMin: clinic?.utcOffsetMin};
  return chartApi.pending.apply([saved], writes, context)[0] ?? saved;
};

const selectFindCharted =
  (state: RootState, {medicines}: PatientChart) =>
  (id: string) =>
    selectFindMedicine(state)(id) ?? medicines.find(each => each.id === id);

/** What the server will sign for an unsent Finalise, from the chart as that write found it. */
const selectSuperseded = (state: RootState, saved: PatientChart, prescriptionId: string) => {
  const knowledge = selectSafetyKnowledge(state);
  const write = finalise.selectAll(state).find(({input}) => input.draft.id === prescriptionId);
  if (!knowledge || !write) {
    return [];
  }
  const writes = chartApi.pending.selectWrites(state);
  const position = writes.findIndex(each => each === write);
  const {medicineHistory} = selectChart(state, saved, writes.slice(0, position));
  const {draft, confirmed, replaced, date} = write.input;
  return listSuperseded(
    {items: draft.items, confirmedWarnings: confirmed, replaces: listReplacedIds(replaced)},
    withoutItems(medicineHistory, id => id === prescriptionId),
    {today: date, findMedicine: selectFindCharted(state, saved), knowledge},
  );
};

const findWeighing = (readings: readonly Vitals[]) =>
  readings
    .filter(({weightKg, enteredInErrorAt}) => weightKg && !enteredInErrorAt)
    .sort((a, b) => b.takenAt.localeCompare(a.takenAt))[0];

const isPrinted = (item: ShownPrescription['items'][number]): item is PrintedItem =>
  item.wording !== undefined;

const selectPrinted = (state: RootState, chart: PatientChart, row: ShownPrescription) => {
  const findMedicine = selectFindCharted(state, chart);
  // The chart has put unsent prescriptions and stops in the order in which they were made.
  const inChart = chart.medicineHistory.prescriptions.find(({id}) => id === row.id);
  return {
    ...row,
    items: row.items.map(item =>
      isPrinted(item) ? item : toPrintedItem(item, findMedicine(item.medicineId)),
    ),
    pharmacyName: row.isUnlinked ? null : (row.signed?.pharmacyName ?? null),
    at: inChart?.at ?? row.sentAt ?? row.createdAt,
  };
};

/** A visit's sheet from what the device has saved, with its unsent writes. */
export const readSavedSheet =
  ({visitId, patientId}: VisitSubject): AppThunk<Promise<SavedPage | undefined>> =>
  async (dispatch, getState) => {
    const [visits, open, prescriptions, savedChart, vitals, orders, followUps] = await Promise.all([
      dispatch(readSaved(visitsApi.endpoints.patientVisits, {patientId})),
      dispatch(readSaved(visitsApi.endpoints.openVisits, undefined)),
      dispatch(readSaved(prescriptionsApi.endpoints.prescriptions, {patientId})),
      dispatch(readSaved(chartApi.endpoints.chart, {patientId})),
      dispatch(readSaved(vitalsApi.endpoints.vitals, {patientId})),
      dispatch(readSaved(ordersApi.endpoints.orders, awaitedFilter(patientId))),
      dispatch(readSaved(followUpsApi.endpoints.followUps, {view: 'active', patientId})),
    ]);
    const state = getState();
    const pages = [...(visits?.pages ?? []), ...(open ? [open] : [])];
    const visit = selectRows(state, visitsApi, patientId, {pages}).find(({id}) => id === visitId);
    const patient = selectPatient(state, patientId);
    // Only the visit's own doctor has surely saved all of it. A sheet with a part missing misleads.
    if (!visit || !patient || visit.doctorId !== state.session.member?.id) {
      return undefined;
    }
    const stored = savedChart ?? {...EMPTY_CHART, id: patientId};
    const chart = selectChart(state, stored);
    const written = selectRows(state, prescriptionsApi, patientId, prescriptions).filter(
      row => row.visitId === visitId,
    );
    const knowledge = selectSafetyKnowledge(state);
    const readings = selectRows(state, vitalsApi, patientId, vitals);
    const signed = written[0]?.signed;
    const weightKg = signed
      ? signed.patient.weightKg
      : statedWeight(patient.dob, visit.date, findWeighing(readings));
    const knowsOrders = orders || stored.orderedTests.length === 0;
    const content = toVisitSheet({
      visit,
      patient: {...patient, weightKg: weightKg ?? undefined},
      // A patient with no code is not on the server yet.
      isIncomplete: !!patient.code && !(prescriptions && savedChart && vitals && knowsOrders),
      corrections: [],
      catalogue: knowledge && {findMedicine: selectFindCharted(state, chart), knowledge},
      prescriptions: written
        .map(row => ({
          ...selectPrinted(state, chart, row),
          superseded: row.signed ? row.signed.superseded : selectSuperseded(state, stored, row.id),
        }))
        .reverse(),
      orders: selectRows(state, ordersApi, patientId, orders)
        .filter(order => order.visitId === visitId)
        .reverse(),
      vitals: readings,
      stops: chart.medicineHistory.stops,
      followUps: selectRows(state, followUpsApi, patientId, followUps),
    });
    return {content, doctorId: visit.doctorId, signer: signed};
  };
