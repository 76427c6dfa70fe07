import {and, desc, eq, isNotNull, sql, type SQL} from 'drizzle-orm';

import type {InboxPrescriptionQuery} from '../../../../contract/schemas/pharmacyInbox';
import {prepared} from '../../shared/access/prepared';
import {isOneOf} from '../../shared/database/fragments';
import {isPastCursor, newestFirst, type PageValues, toPage} from '../../shared/database/paging';
import {byShape, type Params} from '../../shared/database/statements';
import type {Call} from '../../shared/http/call';
import {planSearch, type SearchStrategy, type SearchValues} from '../patients/patientFilter';
import {patients} from '../patients/tables';
import {isAmongNewest} from './findPrescription';
import {isOld} from './presentPrescription';
import {prescriptionRecord} from './record';
import {matchesPatient} from './signedSearchKeys';
import {countToDispense, isOwed, itemsToDispense, prescriptions} from './tables';

const {id, status, sentAt, closedAt} = prescriptions;

const VIEWS = {
  incoming: {statuses: ['sent'], orderedBy: sentAt},
  done: {statuses: ['dispensed', 'cancelled'], orderedBy: closedAt},
};

const concernPharmacy = (warnings: SQL) => sql`(${warnings} <> '[]' and jsonb_path_exists(
  ${itemsToDispense}, '$[*] ? (@.medicineId == $warnings[*].medicineIds[*])',
  jsonb_build_object('warnings', ${warnings})))`;

const FIELDS = {
  id,
  status,
  sentAt: sql`${sentAt}`.mapWith(sentAt),
  closedAt,
  patient: {name: patients.name, code: patients.code, phone: patients.phone},
  signedName: sql<string>`signed #>> '{patient,name}'`,
  clinicName: sql<string>`signed #>> '{clinic,name}'`,
  doctorName: sql<string>`signed #>> '{prescriber,name}'`,
  itemCount: countToDispense,
  notSuppliedCount: sql<number>`cardinality(not_supplied)`,
  hasWarnings: sql<boolean>`
    ${concernPharmacy(sql`confirmed_warnings`)} or ${concernPharmacy(sql`late_warnings`)} and ${isOwed}`,
  // Every change of a patient's facts writes their row, which gives it a new `xmin`.
  version: sql<string>`left(md5(prescriptions.xmin::text || ' ' || patients.xmin::text), 12)`,
};

const selectPage = byShape(({view, search}: {view: keyof typeof VIEWS; search: SearchStrategy}) => {
  const {statuses, orderedBy} = VIEWS[view];
  return prepared((scope, page: Params<PageValues & SearchValues>) => {
    const matches = and(
      isOneOf(status, statuses),
      // Without this, PostgreSQL does not see that the partial index applies.
      isNotNull(orderedBy),
      matchesPatient(search, page),
      isPastCursor(orderedBy, id, page),
    );
    return scope
      .select(prescriptionRecord, isAmongNewest(scope, matches, orderedBy, page.fetchCount), FIELDS)
      .innerJoin(patients, eq(patients.id, prescriptions.patientId))
      .orderBy(desc(orderedBy), desc(id));
  });
});

/** Holds nothing clinical, so refreshing it all day adds nothing to the audit log. */
export const listInbox = async (
  call: Call<'centre'>,
  {view, q, ...page}: InboxPrescriptionQuery,
) => {
  const search = await planSearch(call, q);
  const select = selectPage({view, search: search.strategy});
  const rows = await select(call.scope, {...search, ...newestFirst(page)});
  return toPage(
    rows.map(row => ({...row, isOld: isOld(row.sentAt, call.now)})),
    page.limit,
    row => [row.closedAt ?? row.sentAt, row.id],
  );
};
