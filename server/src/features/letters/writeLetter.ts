import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';

import {letterPatientSchema, type SignLetterInput} from '../../../../contract/schemas/letters';
import {expireCaches} from '../../shared/access/expireCaches';
import {toMember, toPatient, toTeam} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {Call} from '../../shared/http/call';
import {WithStatus} from '../../shared/http/route';
import {Refusal} from '../../shared/refusals/Refusal';
import {dayDone} from '../../shared/time/dayDone';
import {members} from '../accounts/tables';
import {findPatient} from '../patients/findPatient';
import {visits} from '../visits/tables';
import {letterChanged} from './hooks';
import {type LetterRow, letters} from './tables';

const announce = async (call: Call<'doctor'>, letter: LetterRow, verb: 'signed' | 'withdrawn') => {
  await letterChanged.run(call, letter);
  call.audit(`letter.${verb}`, letter);
  call.emit(
    'letter.changed',
    ofPatient(letter),
    toTeam(letter.clinicId),
    toPatient(letter.patientId),
  );
  return letter;
};

export const signLetter = async (call: Call<'doctor'>, input: SignLetterInput) => {
  const {scope, actor} = call;
  const {id = randomUUID(), visitId, kind, text} = input;
  const isOwn = and(eq(visits.id, visitId), eq(visits.doctorId, actor.memberId));
  const patient = await findPatient(call, (await scope.lock(visits, isOwn)).patientId);
  const [letter] = await scope
    .insert(letters, {
      ...input,
      id,
      patientId: patient.id,
      patient: letterPatientSchema.parse(patient),
      doctorId: actor.memberId,
      doctorName: actor.displayName,
      // One that was printed offline keeps the date that is on the paper.
      date: dayDone(call),
      createdAt: call.doneAt,
    })
    .onConflictDoNothing()
    .returning();
  if (letter) {
    // A listed visit says whether it has letters.
    call.emit('visit.changed', ofPatient({...letter, id: visitId}), toTeam(letter.clinicId));
    return announce(call, letter, 'signed');
  }
  const earlier = await scope.find(letters, and(eq(letters.id, id), eq(letters.visitId, visitId)));
  if (earlier.kind !== kind || earlier.text !== text) {
    throw new Refusal(409, 'letter_signed');
  }
  return new WithStatus(200, earlier);
};

export const withdrawLetter = async (call: Call<'doctor'>, id: string, reason: string) => {
  const {scope, actor} = call;
  const letter = await scope.lock(letters, id);
  if (letter.withdrawal) {
    call.audit('letter.viewed', letter);
    return letter;
  }
  const withdrawal = {date: dayDone(call), doctorName: actor.displayName, reason};
  await scope.update(letters, id, {withdrawal});
  await expireCaches(call, eq(members.patientId, letter.patientId));
  const author = letter.doctorId === actor.memberId ? [] : [toMember(letter.doctorId)];
  call.notify('letterWithdrawn', letter, [toPatient(letter.patientId), ...author]);
  return announce(call, {...letter, withdrawal}, 'withdrawn');
};
