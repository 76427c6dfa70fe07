import type {Notice, NoticeKind} from '../../../contract/schemas/notices';

const ALARMING: NoticeKind[] = [
  'reportUrgent',
  'reportWithdrawn',
  'allergyAfterSending',
  'prescriptionCancelled',
];

export const isAlarming = ({kind}: Notice) => ALARMING.includes(kind);
