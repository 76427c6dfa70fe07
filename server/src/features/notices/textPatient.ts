import {randomUUID} from 'node:crypto';
import {and, eq, sql} from 'drizzle-orm';

import {clinicScope, lockPatientOf} from '../../shared/access/accessScope';
import {toTeam} from '../../shared/events/audiences';
import type {Expiring, Job} from '../../shared/jobs/job';
import type {Services} from '../../shared/services';
import {type SmsTemplate, type SmsValues, type SmsWording, wordSms} from '../../shared/sms/wordSms';
import {runWork} from '../../shared/work/startWork';
import type {Work} from '../../shared/work/work';
import {patients} from '../patients/tables';
import {textFailureChanged} from './hooks';
import {patientTexts} from './tables';

const TRIES_BEFORE_FAILED = 2;

type Recipient = Pick<
  typeof patients.$inferSelect,
  'id' | 'clinicId' | 'code' | 'language' | 'phone' | 'wantsNotices' | 'diedOn'
>;

type NewText<Template extends SmsTemplate> = {
  patient: Recipient;
  /** The record that the text is about. */
  subjectId: string;
  template: Template;
  values: Omit<SmsValues<Template>, 'patientCode'>;
  /** When the text stops being of use. It is not sent after that. */
  expiresAt: Date | string;
};

// A delayed "booked" that arrived after its "moved" would leave the patient with the wrong date.
const isSuperseded = sql<boolean>`exists (
  select from ${patientTexts} newer
  where newer.subject_id = ${patientTexts.subjectId}
    and newer.created_at > ${patientTexts.createdAt} and newer.status = 'sent')`;

const hasAnyFailed = sql<boolean>`exists (
  select from ${patientTexts} other
  where other.subject_id = ${patientTexts.subjectId} and other.status = 'failed')`;

const phoneToText = ({phone, wantsNotices, diedOn}: Recipient) =>
  wantsNotices && !diedOn ? phone : null;

const setStatus = (
  services: Services,
  {id, followsFailure}: {id: string; followsFailure: boolean},
  status: typeof patientTexts.$inferSelect.status,
) =>
  runWork(services, async work => {
    const changed = await work.unscopedDb
      .update(patientTexts)
      .set({status})
      .where(and(eq(patientTexts.id, id), lockPatientOf(patientTexts)))
      .returning();
    for (const text of changed) {
      const {clinicId, patientId} = text;
      if (status === 'failed' || followsFailure) {
        await textFailureChanged.run(work, text);
      }
      if (status === 'failed') {
        work.notify('smsFailed', {id: patientId, clinicId, patientId}, [toTeam(clinicId)]);
      }
    }
  });

export const sendPatientText: Job<{id: string} & Expiring & SmsWording> = {
  name: 'sendPatientText',
  channel: 'texts',
  run: async (services, {id, expiresAt, ...wording}, attempt) => {
    // Read on every try, so that a corrected phone, a "stop" or a death applies to a text still waiting.
    const [waiting] = await services.unscopedDb
      .select({
        id: patientTexts.id,
        status: patientTexts.status,
        patient: patients,
        isSuperseded,
        followsFailure: hasAnyFailed,
      })
      .from(patientTexts)
      .innerJoin(patients, eq(patients.id, patientTexts.patientId))
      .where(eq(patientTexts.id, id));
    if (!waiting || waiting.status === 'sent') {
      return;
    }
    const to = phoneToText(waiting.patient);
    if (!to || waiting.isSuperseded || !services.sms) {
      return setStatus(services, waiting, 'dropped');
    }
    const markFailed = async () => {
      if (waiting.status !== 'failed') {
        await setStatus(services, waiting, 'failed');
      }
    };
    if (new Date(expiresAt) <= services.clock()) {
      return markFailed();
    }
    await services.sms({id, to, ...wording}).catch(async error => {
      if (attempt >= TRIES_BEFORE_FAILED) {
        await markFailed();
      }
      throw error;
    });
    await setStatus(services, waiting, 'sent');
  },
};

/** Queues an SMS if the patient may be texted. It is in their language, and carries their code. */
export const textPatient = async <Template extends SmsTemplate>(
  work: Work,
  {patient, subjectId, template, values, expiresAt}: NewText<Template>,
) => {
  if (!work.services.sms || !phoneToText(patient) || new Date(expiresAt) <= work.now) {
    return;
  }
  const id = randomUUID();
  await clinicScope(work, patient.clinicId).insert(patientTexts, {
    id,
    patientId: patient.id,
    subjectId,
    createdAt: work.at,
  });
  const withCode = {...values, patientCode: patient.code} as SmsValues<Template>;
  const wording = wordSms(template, patient.language, withCode);
  const text = {id, expiresAt: new Date(expiresAt).toISOString(), ...wording};
  work.enqueue(sendPatientText, text, patient.clinicId);
};
