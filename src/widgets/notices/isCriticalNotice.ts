import type {Notice, NoticeKind} from '../../../contract/schemas/notices';

const ALARMING: NoticeKind[] = [
  'reportUrgent',
  'criticalValue',
  'reportWithdrawn',
  'backupRestored',
  'allergyAfterSending',
  'prescriptionCancelled',
  'handedOverUnchecked',
];

export const isCriticalNotice = ({kind}: Notice) => ALARMING.includes(kind);
