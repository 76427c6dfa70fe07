import {inArray} from 'drizzle-orm';

import type {SavedView} from '../../../../contract/schemas/audit';
import {auditRead} from '../../shared/audit/auditRead';
import type {Call} from '../../shared/http/call';
import {keyColumns} from '../../shared/records/recordKind';

/** A whole chart, or a row of a recall list, has its patient's ID. */
const BY_PATIENT_ID: SavedView['subject'][] = ['chart', 'recall'];

/**
 * Logs records that were opened from a device's saved copy. One that is now out of scope is skipped
 * like an unknown one, because refusing would lose the rest of the batch.
 */
export const reportSavedViews = async (call: Call, views: SavedView[]) => {
  for (const kind of call.services.recordKinds) {
    const ofKind = views.filter(
      ({subject}) => (BY_PATIENT_ID.includes(subject) ? 'patient' : subject) === kind.auditSubject,
    );
    if (ofKind.length === 0) {
      continue;
    }
    const ids = ofKind.map(view => view.id);
    const records = await call.scope.select(kind, inArray(kind.table.id, ids), keyColumns(kind));
    for (const {at, subject} of new Map(
      ofKind.map(view => [view.at + view.subject, view]),
    ).values()) {
      const shownIds = ofKind
        .filter(view => view.at === at && view.subject === subject)
        .map(view => view.id);
      const shown = records.filter(({id}) => shownIds.includes(id));
      auditRead(call, subject, shown, {verb: 'viewedOffline', detail: at});
    }
  }
};
