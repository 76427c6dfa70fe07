import {sql} from 'drizzle-orm';

import {toPrintedItem} from '../../../../contract/rules/directions/toPrintedItem';
import {clinicScope} from '../../shared/access/accessScope';
import {forEachClinicBatch} from '../../shared/database/forEachClinicBatch';
import type {DataMigration} from '../../shared/database/migrate';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {type PrescriptionRow, prescriptions} from './tables';

type Sent = Pick<PrescriptionRow, 'id' | 'clinicId' | 'items'>;

/** Releases up to 1.1.0 stored only the typed fields. Those stay as they are. */
export const wordEarlierPrescriptions: DataMigration = async db => {
  const {rowCount: isDue} = await db.execute(
    sql`select from pg_constraint where conname = 'sent_items_are_printed' and not convalidated`,
  );
  if (!isDue) {
    return;
  }
  // Its triggers refuse any change to a sent prescription, and would put this one in its history.
  await db.execute(sql`alter table ${prescriptions} disable trigger user`);
  await forEachClinicBatch<Sent>(
    db,
    sql`select id, clinic_id as "clinicId", items from ${prescriptions}
      where status <> 'draft' order by clinic_id`,
    async (clinicId, own) => {
      const medicineIds = own.flatMap(({items}) => items.map(item => item.medicineId));
      const findMedicine = await lookUpMedicines(
        clinicScope({unscopedDb: db}, clinicId),
        medicineIds,
      );
      const worded = own.map(({id, items}) => ({
        id,
        items: items.map(item => toPrintedItem(item, findMedicine(item.medicineId))),
      }));
      await db.execute(sql`
        update ${prescriptions} set items = worded.items
        from jsonb_to_recordset(${JSON.stringify(worded)}) as worded (id uuid, items jsonb)
        where prescriptions.id = worded.id`);
    },
  );
  await db.execute(
    sql`alter table ${prescriptions} enable trigger user, validate constraint sent_items_are_printed`,
  );
};
