import type {AuditLogEntry} from '../../../contract/schemas/audit';

export type CollapsedEntry = AuditLogEntry & {count: number};

const COMPARED_FIELDS = ['at', 'action', 'memberId', 'patientId', 'detail'] as const;

/** Opening a history logs every prescription in it, which reads better as one line. */
export const collapseRepeats = (entries: readonly AuditLogEntry[]) => {
  const collapsed: CollapsedEntry[] = [];
  for (const entry of entries) {
    const last = collapsed[collapsed.length - 1];
    const count = entry.recordCount ?? 1;
    if (last && COMPARED_FIELDS.every(field => last[field] === entry[field])) {
      last.count += count;
    } else {
      collapsed.push({...entry, count});
    }
  }
  return collapsed;
};
