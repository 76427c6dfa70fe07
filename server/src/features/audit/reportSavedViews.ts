import {and, inArray} from 'drizzle-orm';

import type {SavedView} from '../../../../contract/schemas/audit';
import {reach} from '../../shared/access/reach';
import type {Call} from '../../shared/http/call';
import {prescriptions} from '../prescriptions/tables';
import {reports} from '../reports/tables';

const SOURCES = [
  {subject: 'prescription', table: prescriptions, centreId: prescriptions.pharmacyId},
  {subject: 'report', table: reports, centreId: reports.centreId},
] as const;

/**
 * Logs records that were opened from a device's saved copy. One that has since passed out of reach
 * is skipped like an unknown one, because refusing would lose the rest of the batch.
 */
export const reportSavedViews = async (call: Call, views: SavedView[]) => {
  for (const {subject, table, centreId} of SOURCES) {
    const ofSubject = views.filter(view => view.subject === subject);
    const owners = {clinicId: table.clinicId, patientId: table.patientId};
    const records = await call.db
      .select({entityId: table.id, ...owners})
      .from(table)
      .where(
        and(
          inArray(
            table.id,
            ofSubject.map(view => view.id),
          ),
          reach(call.actor, {...owners, centreId}),
        ),
      );
    for (const {id, at} of ofSubject) {
      const record = records.find(({entityId}) => entityId === id);
      if (record) {
        call.audit({action: `${subject}.viewedOffline`, ...record, detail: at});
      }
    }
  }
};
