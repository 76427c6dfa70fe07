import {and, inArray, isNull} from 'drizzle-orm';

import {audiencesOf} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {notices} from './tables';

export const readNotices = ({db, actor, at}: Call, ids?: string[]) =>
  db
    .update(notices)
    .set({readAt: at})
    .where(
      and(
        inArray(notices.audience, audiencesOf(actor)),
        isNull(notices.readAt),
        ids && inArray(notices.id, ids),
      ),
    );
