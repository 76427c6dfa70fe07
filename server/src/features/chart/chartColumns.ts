import {type Placeholder, sql, type SQL} from 'drizzle-orm';

import type {Chart} from '../../../../contract/rules/chart/chartFacts';
import {VITALS_DAYS} from '../../../../contract/rules/chart/resultFacts';
import type {StoredMedicineHistory} from '../../../../contract/schemas/chart';
import {isoText, jsonList} from '../../shared/database/fragments';
import {members} from '../accounts/tables';
import {isValidLabValue, labValues, vitals} from '../observations/tables';
import {isOwed, mayBeTaken, prescriptions, takenItems} from '../prescriptions/tables';
import {conditions, medicineLists, medicinesFromElsewhere, medicineStops} from './tables';

// Each fragment here reads the records of a row named `patient`, which the caller has scoped.

const changeColumns = sql`
  id, medicine_id as "medicineId", name, member_id as "memberId", date, ${isoText(sql`at`)} as at`;

const historyAfter = (summary: SQL) => sql`json_build_object(
  'summary', ${summary},
  'prescriptions', ${jsonList(sql`
    select id, doctor_id as "doctorId", status, pharmacy_id as "pharmacyId", ${takenItems} as items,
      not_supplied as "notSupplied", confirmed_warnings as "confirmedWarnings",
      signed ->> 'date' as date, ${isoText(sql`sent_at`)} as at
    from ${prescriptions}
    where patient_id = patient.id and ${mayBeTaken} and (${isOwed}
      or sent_at >= (select coalesce(${summary} ->> 'until', '-infinity')::timestamptz))
    order by sent_at`)},
  'fromElsewhere', ${jsonList(sql`
    select ${changeColumns}, dose, frequency
    from ${medicinesFromElsewhere} added where patient_id = patient.id order by added.at desc`)},
  'stops', ${jsonList(sql`
    select ${changeColumns}, reason, visit_id as "visitId",
      (select display_name from ${members} where id = stopped.member_id) as "memberName"
    from ${medicineStops} stopped where patient_id = patient.id order by stopped.at desc`)})`;

export const wholeMedicineHistory = historyAfter(sql`null::json`);

export const medicineHistory = sql`(
  select ${historyAfter(sql`list.summary`)}
  from (select) one left join ${medicineLists} list on list.patient_id = patient.id)`;

/** A few of each test, since the checks pass over a value that they cannot read. */
export const latestLabValues = jsonList(sql`
  select id, test, value, unit, range, taken_on as "takenOn", ${isoText(sql`recorded_at`)} as at
  from (
    select *, rank() over (partition by test order by taken_on desc, recorded_at desc)
    from ${labValues} where patient_id = patient.id and ${isValidLabValue}) ranked
  where rank <= 3`);

export type CheckedChart = Omit<Chart, 'sex'> & {medicineHistory: StoredMedicineHistory};

/** The select list for `CheckedChart`. Vitals go back a little too far, to suit any time zone. */
export const checkedChartColumns = (at: Placeholder) => sql`
  patient.pregnancy_due_date as "pregnancyDueDate",
  patient.breastfeeding_since as "breastfeedingSince",
  ${jsonList(sql`
    select text, date from ${conditions}
    where patient_id = patient.id and status not in ('resolved', 'entered_in_error')`)} as conditions,
  ${jsonList(sql`
    select date, taken_at as "takenAt", systolic, diastolic, pulse, spo2, sugar from ${vitals}
    where patient_id = patient.id and entered_in_error_at is null
      and taken_at > ${at}::timestamptz - ${sql.raw(`interval '${VITALS_DAYS + 2} days'`)}`)} as vitals,
  ${latestLabValues} as "labValues",
  ${medicineHistory} as "medicineHistory"`;
