import {sql} from 'drizzle-orm';

import {PAGE_LIMIT} from '../../../../contract/pageLimits';
import {listCurrentMedicines} from '../../../../contract/rules/chart/currentMedicines';
import {listMedicineIds} from '../../../../contract/rules/chart/medicineHistory';
import {isOneDoseHere} from '../../../../contract/rules/prescribing/givenHere';
import type {PatientChart} from '../../../../contract/schemas/chart';
import {OPEN_ORDER_STATUSES} from '../../../../contract/schemas/inboxFilters';
import {isOneOf, jsonList} from '../../shared/database/fragments';
import type {TeamCall} from '../../shared/http/call';
import {clinics} from '../clinics/tables';
import {safetyKnowledge as knowledge} from '../medicines/catalogue';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {labValues} from '../observations/tables';
import {orders} from '../orders/tables';
import {reports} from '../reports/tables';
import {latestLabValues, medicineHistory} from './chartColumns';
import {readOfPatient} from './readOfPatient';
import {conditions} from './tables';

const selectChart = readOfPatient<Omit<PatientChart, 'medicines'>>(
  () => sql`
  ${jsonList(sql`
    select id, patient_id as "patientId", text, status, date from ${conditions}
    where patient_id = patient.id order by at desc`)} as conditions,
  array(select test_type from ${orders}
    where patient_id = patient.id and ${isOneOf(orders.status, OPEN_ORDER_STATUSES)}
    order by created_at) as "orderedTests",
  ${jsonList(sql`
    select title as text, (max(resulted_at) at time zone
      (select timezone from ${clinics} where id = patient.clinic_id))::date as date
    from ${reports} where patient_id = patient.id and order_id is not null and withdrawn_at is null
    group by title order by title`)} as "reportedTests",
  case when (select count(*) from ${labValues} where patient_id = patient.id) > ${PAGE_LIMIT}
    then ${latestLabValues} else '[]' end as "labValues",
  ${medicineHistory} as "medicineHistory"`,
);

const selectHistory = readOfPatient<Pick<PatientChart, 'medicineHistory'>>(
  () => sql`${medicineHistory} as "medicineHistory"`,
);

const auditPrescriptions = (call: TeamCall, patientId: string, ids: (string | null)[]) =>
  new Set(ids).forEach(id => id && call.audit('prescription.viewed', {id, patientId}));

export const readChart = async (call: TeamCall, patientId: string) => {
  const chart = await selectChart(call, patientId);
  const {summary, prescriptions} = chart.medicineHistory;
  auditPrescriptions(call, chart.id, [
    ...prescriptions.map(({id}) => id),
    ...(summary?.medicines.map(each => each.prescriptionId) ?? []),
  ]);
  const ids = [...new Set(listMedicineIds(chart.medicineHistory))];
  const findMedicine = await lookUpMedicines(call.scope, ids);
  return {...chart, medicines: ids.flatMap(id => findMedicine(id) ?? [])};
};

/** Does not audit. */
export const findCurrentMedicines = async (call: TeamCall, patientId: string, today: string) => {
  const {id, medicineHistory: history} = await selectHistory(call, patientId);
  const findMedicine = await lookUpMedicines(call.scope, listMedicineIds(history));
  return {id, history, current: listCurrentMedicines(history, {today, findMedicine, knowledge})};
};

export const readCurrentMedicines = async (call: TeamCall, patientId: string) => {
  const {id, current} = await findCurrentMedicines(call, patientId, call.today);
  call.audit('chart.viewed', {id, patientId: id});
  auditPrescriptions(
    call,
    id,
    current.map(each => each.prescriptionId),
  );
  return {items: current.filter(each => !isOneDoseHere(each)), nextCursor: null};
};
