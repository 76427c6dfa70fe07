import {millisecondsInWeek} from 'date-fns/constants';
import {lt} from 'drizzle-orm';

import type {Sweep} from '../../../shared/jobs/job';
import {later} from '../../../shared/time/later';
import {invites} from '../tables';

/** An expired invite stays listed for a week, so that its sender can see it and send it again. */
export const clearOldInvites: Sweep = async ({unscopedDb, clock}) => {
  await unscopedDb
    .delete(invites)
    .where(lt(invites.expiresAt, later(clock(), -millisecondsInWeek)));
};
