import {and, inArray, isNull} from 'drizzle-orm';

import {readAudiences} from '../../shared/events/readAudiences';
import type {Call} from '../../shared/http/call';
import {clinicNotices, notices} from './tables';

export const readNotices = async (call: Call, ids?: string[]) => {
  const {scope, at} = call;
  const read = await scope
    .update(
      clinicNotices,
      and(
        inArray(notices.audience, await readAudiences(call)),
        isNull(notices.readAt),
        ids && inArray(notices.id, ids),
      ),
      {readAt: at},
    )
    .returning();
  // One event for each audience, however many of its notices were read.
  new Map(read.map(({audience, id}) => [audience, id])).forEach((id, audience) =>
    call.emit('notice.read', id, audience),
  );
};
