import {notLike, sql} from 'drizzle-orm';

import {auditLog} from '../../shared/audit/tables';
import {members} from '../accounts/tables';
import {centreLinks} from '../centres/tables';

export const isNotRefusal = notLike(auditLog.action, '%.refused');

export const isOfClinicOrItsCentres = (clinicId: string) =>
  sql`(${members.clinicId} = ${clinicId} or ${members.centreId} = any(array(
    select link.centre_id from ${centreLinks} link where link.clinic_id = ${clinicId})))`;

/**
 * For the log joined to its member. A refusal can come from another clinic's user, who must not
 * be named.
 */
export const mayNameActor = (clinicId: string) =>
  sql`(${isNotRefusal} or ${isOfClinicOrItsCentres(clinicId)})`;
