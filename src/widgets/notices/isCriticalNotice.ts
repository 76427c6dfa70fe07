import {CRITICAL_NOTICES, type Notice} from '../../../contract/schemas/notices';

export const isCriticalNotice = ({kind}: Notice) => CRITICAL_NOTICES.includes(kind);
