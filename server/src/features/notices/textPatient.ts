import {randomUUID} from 'node:crypto';
import {eq, sql} from 'drizzle-orm';

import {given, prepared} from '../../shared/database/prepared';
import {toTeam} from '../../shared/events/audiences';
import type {Job} from '../../shared/jobs/job';
import type {Services} from '../../shared/services';
import {runWork} from '../../shared/work/startWork';
import type {Work} from '../../shared/work/work';
import {patients} from '../patients/tables';
import {patientTexts} from './tables';

const TRIES_BEFORE_TELLING_STAFF = 2;

type NewText = {
  patient: Pick<typeof patients.$inferSelect, 'id' | 'clinicId' | 'phone' | 'wantsNotices'>;
  /** The follow-up or wait entry that the text is about. */
  subjectId: string;
  text: string;
};

// A delayed "booked" that arrived after its "moved" would leave the patient with the wrong date.
const isOvertaken = sql<boolean>`exists (
  select from ${patientTexts} newer
  where newer.subject_id = ${patientTexts.subjectId}
    and newer.created_at > ${patientTexts.createdAt} and newer.status = 'sent')`;

const setStatus = (
  services: Services,
  id: string,
  status: typeof patientTexts.$inferSelect.status,
) =>
  runWork(services, async work => {
    const changed = await work.db
      .update(patientTexts)
      .set({status})
      .where(eq(patientTexts.id, id))
      .returning();
    for (const {clinicId, patientId, subjectId} of changed) {
      work.emit('followup.changed', subjectId, toTeam(clinicId));
      if (status === 'failed') {
        work.notify(toTeam(clinicId), {
          kind: 'smsFailed',
          clinicId,
          patientId,
          subjectId: patientId,
        });
      }
    }
  });

export const sendPatientText: Job<{id: string; text: string}> = {
  name: 'sendPatientText',
  run: async (services, {id, text}, attempt) => {
    // Read on every try, so that a corrected phone or a "stop" applies to a text still waiting.
    const [waiting] = await services.db
      .select({
        status: patientTexts.status,
        phone: patients.phone,
        wantsNotices: patients.wantsNotices,
        isOvertaken,
      })
      .from(patientTexts)
      .innerJoin(patients, eq(patients.id, patientTexts.patientId))
      .where(eq(patientTexts.id, id));
    if (!waiting || waiting.status === 'sent') {
      return;
    }
    if (!waiting.phone || !waiting.wantsNotices || waiting.isOvertaken || !services.sms) {
      return setStatus(services, id, 'dropped');
    }
    await services.sms({id, to: waiting.phone, text}).catch(async error => {
      if (attempt >= TRIES_BEFORE_TELLING_STAFF && waiting.status !== 'failed') {
        await setStatus(services, id, 'failed');
      }
      throw error;
    });
    await setStatus(services, id, 'sent');
  },
};

const insertText = prepared(db =>
  db.insert(patientTexts).values({
    id: given('id'),
    clinicId: given('clinicId'),
    patientId: given('patientId'),
    subjectId: given('subjectId'),
    createdAt: given('at'),
  }),
);

/** Queues an SMS if the patient has a phone and wants notices. It must hold no name or clinical detail. */
export const textPatient = async (work: Work, {patient, subjectId, text}: NewText) => {
  if (!work.services.sms || !patient.phone || !patient.wantsNotices) {
    return;
  }
  const id = randomUUID();
  await insertText(work.db, {
    id,
    clinicId: patient.clinicId,
    patientId: patient.id,
    subjectId,
    at: work.at,
  });
  work.enqueue(sendPatientText, {id, text: text.replace(/\s+/g, ' ')});
};
