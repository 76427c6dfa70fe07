import {formatMoney, sumAmounts} from '../../../../contract/rules/money/currency';
import type {AuditVerbs} from '../../../../contract/schemas/auditActions';
import {clinicScope} from '../../shared/access/accessScope';
import {toPatient, toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import {currencyOf} from '../../shared/currencyOf';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import type {Work} from '../../shared/work/work';
import type {clinics} from '../clinics/tables';
import {type BillRow, bills} from './tables';

/** A call, or other work that has looked up its clinic. */
export type BillingWork = Work & {
  actor: {
    clinicId: string;
    clinic: Pick<typeof clinics.$inferSelect, 'country' | 'timezone' | 'fees'>;
  };
};

type NewBill = Pick<BillRow, 'patientId' | 'doctorId' | 'date' | 'lines'> &
  Partial<Pick<BillRow, 'id' | 'discount' | 'isForVisit' | 'visitId'>>;

type Changes = Partial<Omit<BillRow, 'subtotal' | 'total'>>;

export const announceBill = (
  work: BillingWork,
  bill: BillRow,
  verb: AuditVerbs['bill'],
  detail: string,
) => {
  const team = toTeam(bill.clinicId);
  work.audit(`bill.${verb}`, bill, detail);
  work.emit('bill.changed', ofPatient(bill), team, toPatient(bill.patientId));
  if (bill.date < clinicDay(work.actor.clinic.timezone, work.now).today) {
    work.emit('due.changed', bill.id, team);
  }
};

/** Returns nothing if the ID is taken. */
export const insertBill = async (work: BillingWork, bill: NewBill) => {
  const currency = currencyOf(work.actor.clinic);
  const [added] = await clinicScope(work, work.actor.clinicId)
    .insert(bills, {...bill, currency, subtotal: sumAmounts(bill.lines), createdAt: work.doneAt})
    .onConflictDoNothing()
    .returning();
  if (added) {
    announceBill(work, added, 'created', formatMoney(added.total, currency));
  }
  return added;
};

/** The bill must be locked. */
export const updateBill = async (
  work: BillingWork,
  bill: BillRow,
  verb: AuditVerbs['bill'],
  changes: Changes,
) => {
  const saved = foundOrDenied(
    await clinicScope(work, bill.clinicId)
      .update(bills, bill.id, {...changes, subtotal: sumAmounts(changes.lines ?? bill.lines)})
      .returning(),
  );
  const totals = [bill, saved].map(({total, currency}) => formatMoney(total, currency));
  announceBill(work, saved, verb, totals.join(' → '));
  return saved;
};
