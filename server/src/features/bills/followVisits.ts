import {and, eq} from 'drizzle-orm';

import {isBillable} from '../../../../contract/rules/money/isBillable';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {clinics} from '../clinics/tables';
import type {StatusChange} from '../queue/hooks';
import {waitEntries} from '../queue/tables';
import {visits} from '../visits/tables';
import type {BillingWork} from './saveBill';
import {reconcileVisitBill} from './visitBills';

/** A sweep has no caller to bring the clinic along. */
const withClinic = async (work: Work & Partial<BillingWork>, clinicId: string) => {
  const clinic =
    work.actor?.clinic ??
    foundOrDenied(await work.unscopedDb.select().from(clinics).where(eq(clinics.id, clinicId)));
  return clinic.fees && {...work, actor: {clinicId, clinic}};
};

export const followEntries = async (work: Work, {entries, before}: StatusChange) => {
  const changed = entries.filter(({status}) => isBillable(status) !== isBillable(before));
  const billing = changed[0] && (await withClinic(work, changed[0].clinicId));
  if (billing) {
    for (const entry of changed) {
      await reconcileVisitBill(billing, entry);
    }
  }
};

/** A visit that began after midnight is billed on the day of its token. */
export const findBilledVisit = async ({scope}: TeamCall, visitId: string) => {
  const {patientId, doctorId} = visits;
  const {tokenDate, startedOn, ...visit} = foundOrDenied(
    await scope
      .select(visits, eq(visits.id, visitId), {
        patientId,
        doctorId,
        startedOn: visits.date,
        tokenDate: waitEntries.date,
      })
      .leftJoin(
        waitEntries,
        and(eq(waitEntries.patientId, patientId), eq(waitEntries.visitId, visits.id)),
      )
      .orderBy(waitEntries.date),
  );
  return {...visit, date: tokenDate ?? startedOn};
};

export const followFinishedVisit = async (call: TeamCall, visit: {id: string}) => {
  if (call.actor.clinic.fees) {
    await reconcileVisitBill(call, await findBilledVisit(call, visit.id));
  }
};
