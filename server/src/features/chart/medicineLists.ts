import {eq, sql} from 'drizzle-orm';

import {type Catalogue, listLastDays} from '../../../../contract/rules/chart/currentMedicines';
import {sortedBy} from '../../../../contract/rules/chart/fact';
import {listMedicineIds} from '../../../../contract/rules/chart/medicineHistory';
import {summariseHistory} from '../../../../contract/rules/chart/summariseHistory';
import type {StoredMedicineHistory} from '../../../../contract/schemas/chart';
import {type AccessScope, clinicScope} from '../../shared/access/accessScope';
import {forEachClinicBatch} from '../../shared/database/forEachClinicBatch';
import type {DataMigration} from '../../shared/database/migrate';
import type {Work} from '../../shared/work/work';
import {safetyKnowledge as knowledge} from '../medicines/catalogue';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {lockFacts} from '../patients/lockFacts';
import {type PatientRow, patients} from '../patients/tables';
import {prescriptions} from '../prescriptions/tables';
import {wholeMedicineHistory} from './chartColumns';
import {readOfPatient} from './readOfPatient';
import {medicineLists} from './tables';

type PatientKey = Pick<PatientRow, 'id' | 'clinicId'>;
type WithHistory = PatientKey & {history: StoredMedicineHistory};

export const toMedicineList = (history: StoredMedicineHistory, catalogue: Catalogue) => {
  const summary = summariseHistory(history, catalogue);
  const taken = listLastDays({...history, summary}, catalogue);
  // Of two lines of one medicine, the later last day counts, and the earlier end of supply.
  const lastDays = sortedBy(taken, ({lastDay}) => lastDay ?? 'never').map(
    ({medicineId, lastDay}) => [medicineId, lastDay] as const,
  );
  const supplyEnds = sortedBy(taken, ({supplyEnd}) => supplyEnd ?? '')
    .flatMap(({medicineId, supplyEnd}) => (supplyEnd ? [[medicineId, supplyEnd] as const] : []))
    .reverse();
  return {
    summary,
    lastDays: Object.fromEntries(lastDays),
    supplyEnds: Object.fromEntries(supplyEnds),
    supplyEndsOn: supplyEnds.at(-1)?.[1] ?? null,
  };
};

export type MedicineList = ReturnType<typeof toMedicineList>;

const insertLists = async (scope: AccessScope, rows: WithHistory[]) => {
  const ids = new Set(rows.flatMap(({history}) => listMedicineIds(history)));
  const catalogue = {findMedicine: await lookUpMedicines(scope, [...ids]), knowledge};
  await scope.insert(
    medicineLists,
    ...rows.map(({id, history}) => ({patientId: id, ...toMedicineList(history, catalogue)})),
  );
};

const readWholeHistory = readOfPatient<WithHistory>(() => sql`${wholeMedicineHistory} as history`);

/** Run it after any change to what a patient takes, except adding their newest prescription. */
export const rebuildMedicineList = async (work: Work, {id, clinicId}: PatientKey) => {
  const scope = clinicScope(work, clinicId);
  await lockFacts(scope, id);
  await scope.delete(medicineLists, eq(medicineLists.patientId, id));
  await insertLists(scope, [await readWholeHistory({scope, at: work.at}, id)]);
};

/** Releases up to 1.1.0 kept no lists. */
export const buildFirstMedicineLists: DataMigration = async db => {
  if ((await db.execute(sql`select from ${medicineLists} limit 1`)).rowCount) {
    return;
  }
  await forEachClinicBatch<WithHistory>(
    db,
    sql`select id, clinic_id as "clinicId", ${wholeMedicineHistory} as history
      from ${patients} patient
      where exists (select from ${prescriptions} where patient_id = patient.id and sent_at is not null)
      order by clinic_id`,
    (clinicId, rows) => insertLists(clinicScope({unscopedDb: db}, clinicId), rows),
  );
};
