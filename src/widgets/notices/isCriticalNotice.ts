import type {Notice, NoticeKind} from '../../../contract/schemas/notices';

const ALARMING: NoticeKind[] = [
  'reportUrgent',
  'reportWithdrawn',
  'allergyAfterSending',
  'prescriptionCancelled',
];

export const isCriticalNotice = ({kind}: Notice) => ALARMING.includes(kind);
