import {CRITICAL_NOTICES} from '../../../contract/schemas/noticeKinds';
import type {Notice} from '../../../contract/schemas/notices';

export const isCriticalNotice = ({kind}: Notice) => CRITICAL_NOTICES.includes(kind);
