import {sql} from 'drizzle-orm';

import {databaseErrorOf, EXCLUSION_VIOLATION} from '../../shared/database/errors';
import type {ClinicCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {type Place, readDiary} from './readDiary';

const NEAREST_COUNT = 4;

type Wanted = Place & {id: string};

/**
 * Stores an appointment in a slot if that is free, and says whether it did. Of two that find it free
 * at once, the table's constraint refuses the second.
 */
export const takeSlot = async (
  call: ClinicCall,
  {id, doctorId, date, time}: Wanted,
  store: (span: Place & {lengthMin: number}) => PromiseLike<{rowCount: number | null}>,
) => {
  const diary = await readDiary(call, {doctorId, date, exceptId: id});
  const lengthMin = diary.doctorOf({doctorId})?.hours?.slotMin;
  if (!lengthMin || !diary.freeOn({doctorId, date}).includes(time)) {
    return false;
  }
  await call.unscopedDb.execute(sql`savepoint slot`);
  try {
    return Boolean((await store({doctorId, date, time, lengthMin})).rowCount);
  } catch (error) {
    if (databaseErrorOf(error)?.code !== EXCLUSION_VIOLATION) {
      throw error;
    }
    await call.unscopedDb.execute(sql`rollback to savepoint slot`);
    return false;
  }
};

/** Says why a slot could not be taken, and offers the nearest free ones. */
export const refuseSlot = async (call: ClinicCall, wanted: Wanted) => {
  const diary = await readDiary(call, {doctorId: wanted.doctorId, exceptId: wanted.id});
  if (!diary.doctorOf(wanted)) {
    return new Refusal(409, 'doctor_left', {nearest: []});
  }
  const isOffered = diary.freeOn(wanted, []).includes(wanted.time);
  const whyNot = diary.hasPassed(wanted) ? 'slot_passed' : 'slot_not_offered';
  return new Refusal(409, isOffered ? 'slot_taken' : whyNot, {
    nearest: diary.nearestTo(wanted, NEAREST_COUNT),
  });
};
