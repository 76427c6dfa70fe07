import {inArray} from 'drizzle-orm';

import type {SavedView} from '../../../../contract/schemas/audit';
import type {Call} from '../../shared/http/call';
import {keyColumns} from '../../shared/records/recordKind';

/**
 * Logs records that were opened from a device's saved copy. One that is now out of scope is skipped
 * like an unknown one, because refusing would lose the rest of the batch.
 */
export const reportSavedViews = async (call: Call, views: SavedView[]) => {
  for (const kind of call.services.recordKinds.filter(({auditSubject}) => auditSubject)) {
    const ofKind = views.filter(view => view.subject === kind.auditSubject);
    const ids = ofKind.map(view => view.id);
    const records = await call.scope.select(kind, inArray(kind.table.id, ids), keyColumns(kind));
    for (const {subject, id, at} of ofKind) {
      const record = records.find(each => each.id === id);
      if (record) {
        call.audit(`${subject}.viewedOffline`, record, at);
      }
    }
  }
};
