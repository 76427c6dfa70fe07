import {and, inArray, isNull} from 'drizzle-orm';

import {audiencesOf} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {clinicNotices, notices} from './tables';

export const readNotices = ({scope, actor, at}: Call, ids?: string[]) =>
  scope.update(
    clinicNotices,
    and(
      inArray(notices.audience, audiencesOf(actor)),
      isNull(notices.readAt),
      ids && inArray(notices.id, ids),
    ),
    {readAt: at},
  );
