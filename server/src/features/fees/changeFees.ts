import {eq} from 'drizzle-orm';

import {decimalsOf} from '../../../../contract/rules/money/currency';
import {applyFeesChange} from '../../../../contract/rules/money/fees';
import {type Fees, type FeesChange, MAX_PRICES} from '../../../../contract/schemas/fees';
import {currencyOf} from '../../shared/currencyOf';
import {toTeam, toWaitingRoom} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {requireDoctor} from '../accounts/members/requireDoctor';
import {readClinic} from '../accounts/readClinic';
import {bills} from '../bills/tables';
import {clinics} from '../clinics/tables';

const isOwnClinic = ({actor}: TeamCall) => eq(clinics.id, actor.clinicId);

const lockFees = async (call: TeamCall) =>
  foundOrDenied(
    await call.unscopedDb.select().from(clinics).where(isOwnClinic(call)).for('no key update'),
  ).fees;

const saveFees = (call: TeamCall, fees: Fees | null) =>
  call.unscopedDb.update(clinics).set({fees}).where(isOwnClinic(call));

const hasBills = async ({scope}: TeamCall) =>
  (await scope.select(bills, undefined, {id: bills.id}).limit(1)).length > 0;

/** A clinic that takes its last fee away keeps its cash book if it has bills. */
export const changeFees = async (call: TeamCall, change: FeesChange) => {
  const {clinicId} = call.actor;
  for (const {doctorId} of change.doctors ?? []) {
    await requireDoctor(call.scope, doctorId);
  }
  const fees = applyFeesChange(await lockFees(call), change);
  if (fees.prices.length > MAX_PRICES) {
    throw new Refusal(400, 'too_many', {field: 'prices', values: {limit: MAX_PRICES}});
  }
  const isInUse =
    fees.doctors.length > 0 || fees.prices.length > 0 || fees.upiId || (await hasBills(call));
  await saveFees(call, isInUse ? fees : null);
  call.audit('clinic.edited', {id: clinicId}, change.upiId === undefined ? 'fees' : 'upiId');
  call.emit('clinic.changed', clinicId, toTeam(clinicId), toWaitingRoom(clinicId));
  return readClinic(call, clinicId);
};

/** Sums cannot mix currencies. Until the first bill, fees keep their figures: 300 stays 300. */
export const changeCurrency = async (call: TeamCall, change: {country: string}) => {
  const [before, after] = [currencyOf(call.actor.clinic), currencyOf(change)];
  if (before === after) {
    return;
  }
  const fees = await lockFees(call);
  if (await hasBills(call)) {
    throw new Refusal(409, 'currency_in_use', {field: 'country', values: {currency: before}});
  }
  const rescale = (amount: number) =>
    Math.round(amount * 10 ** (decimalsOf(after) - decimalsOf(before)));
  if (fees) {
    const doctors = fees.doctors.map(fee => ({
      ...fee,
      first: rescale(fee.first),
      repeat: rescale(fee.repeat),
    }));
    const prices = fees.prices.map(price => ({...price, amount: rescale(price.amount)}));
    await saveFees(call, {...fees, doctors, prices});
  }
};
