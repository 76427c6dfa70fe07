import type {AuditLogEntry} from '../../../contract/schemas/audit';

export type FoldedEntry = AuditLogEntry & {count: number};

const ALIKE_IN = ['at', 'action', 'memberId', 'patientId', 'detail'] as const;

/** Opening a history logs every prescription in it, which reads better as one line. */
export const foldRepeats = (entries: readonly AuditLogEntry[]) => {
  const folded: FoldedEntry[] = [];
  for (const entry of entries) {
    const last = folded[folded.length - 1];
    if (last && ALIKE_IN.every(field => last[field] === entry[field])) {
      last.count++;
    } else {
      folded.push({...entry, count: 1});
    }
  }
  return folded;
};
