import {eq} from 'drizzle-orm';
import * as z from 'zod';

import {idInput} from '../../../../contract/schemas/common';
import type {Caller} from '../access/actor';
import type {Http} from '../http/call';
import type {Route} from '../http/route';
import type {Services} from '../services';
import {saveEffects} from '../work/saveEffects';
import {startWork} from '../work/startWork';

const askedFor = idInput.or(z.undefined()).catch(undefined);

/** Logged in the record's own clinic, whose admin is the one who needs to know. */
export const auditRefusal = async (
  services: Services,
  {subject, table}: NonNullable<Route['auditRefusals']>,
  caller: Caller,
  http: Http,
) => {
  const entityId = askedFor.parse(http.req.param('id') ?? http.req.query('patientId'));
  if (!entityId) {
    return;
  }
  const [record] = await services.db
    .select({clinicId: table.clinicId, patientId: table.patientId})
    .from(table)
    .where(eq(table.id, entityId));
  if (record || caller.clinicId) {
    const {work, effects} = startWork(services, services.db, caller);
    work.audit({action: `${subject}.refused`, entityId, ...record});
    await saveEffects(services.db, effects);
  }
};
