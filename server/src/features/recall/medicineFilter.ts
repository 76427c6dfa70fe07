import {and, inArray, lt, sql} from 'drizzle-orm';

import {listCurrentMedicines} from '../../../../contract/rules/chart/currentMedicines';
import {listMedicineIds} from '../../../../contract/rules/chart/medicineHistory';
import {matchMedicines} from '../../../../contract/rules/recall/soughtMedicines';
import type {StoredMedicineHistory} from '../../../../contract/schemas/chart';
import type {RecallFilters} from '../../../../contract/schemas/recall';
import type {AccessScope} from '../../shared/access/accessScope';
import type {TeamCall} from '../../shared/http/call';
import {medicineHistory} from '../chart/chartColumns';
import {medicineLists} from '../chart/tables';
import {safetyKnowledge as knowledge, starterMedicines} from '../medicines/catalogue';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {patients} from '../patients/tables';
import {mapInTurns} from './mapInTurns';

const {lastDays, supplyEnds, supplyEndsOn} = medicineLists;

/** Of the medicines on anyone's list, those that a text names. A clinic's own list can be far longer. */
const findMedicineIds = async (scope: AccessScope, text: string) => {
  const rows = await scope
    .select(medicineLists, undefined, {id: sql<string>`jsonb_object_keys(${lastDays})`})
    .groupBy(sql`1`);
  const ids = rows.map(({id}) => id);
  const findMedicine = await lookUpMedicines(scope, ids);
  const known = new Set([...starterMedicines, ...ids.flatMap(id => findMedicine(id) ?? [])]);
  const matched = new Set(matchMedicines(text, [...known], knowledge).map(({id}) => id));
  return ids.filter(id => matched.has(id));
};

const listCurrentOf = async ({scope, today}: TeamCall, patientIds: string[]) => {
  const {rows} = await scope.unscopedDb.execute<{id: string; history: StoredMedicineHistory}>(sql`
    select id, ${medicineHistory} as history
    from ${scope.select(patients, inArray(patients.id, patientIds), {id: patients.id})} patient`);
  const ids = new Set(rows.flatMap(({history}) => listMedicineIds(history)));
  const findMedicine = await lookUpMedicines(scope, [...ids]);
  return mapInTurns(rows, ({id, history}) => ({
    id,
    current: listCurrentMedicines(history, {today, findMedicine, knowledge}),
  }));
};

/** The derived lists find the patients, and the chart's own rule then says what each takes. */
export const planMedicineFilter = async (call: TeamCall, {medicine, refill}: RecallFilters) => {
  if (!medicine && !refill) {
    return undefined;
  }
  const {scope, today} = call;
  const ids = medicine ? await findMedicineIds(scope, medicine) : undefined;
  const fitsToday = refill
    ? sql`${supplyEnds} ->> sought < ${today}`
    : sql`coalesce(${lastDays} ->> sought >= ${today}, true)`;
  const fits = and(
    refill && lt(supplyEndsOn, today),
    ids &&
      sql`exists (select from jsonb_object_keys(${lastDays}) sought
        where sought = any(${sql.param(ids)}::text[]) and ${fitsToday})`,
  );

  return {
    where: sql`${patients.id} in ${scope.select(medicineLists, fits, {id: medicineLists.patientId})}`,
    listReasons: async (patientIds: string[]) =>
      new Map(
        (await listCurrentOf(call, patientIds)).map(({id, current}) => [
          id,
          current
            .filter(({medicineId}) => !ids || ids.includes(medicineId))
            .filter(({refillOverdueDays}) => !refill || refillOverdueDays > 0),
        ]),
      ),
  };
};
