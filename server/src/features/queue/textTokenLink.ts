import type {Language} from '../../../../contract/schemas/languages';
import type {WaitEntry} from '../../../../contract/schemas/queue';
import type {ClinicCall} from '../../shared/http/call';
import {textPatient} from '../notices/textPatient';
import {findPatient} from '../patients/findPatient';

const WORDING: Record<Language, (clinic: string, token: number, link: string) => string> = {
  en: (clinic, token, link) =>
    `${clinic}: your token is ${token}. See your place in the queue: ${link}`,
  hi: (clinic, token, link) => `${clinic}: आपका टोकन ${token} है। कतार में अपनी जगह देखें: ${link}`,
};

export const textTokenLink = async (call: ClinicCall, entry: WaitEntry) => {
  const patient = await findPatient(call, entry.patientId);
  const link = `${call.services.publicUrl}/app/t/${entry.linkKey}`;
  const text = WORDING[patient.language](call.actor.clinic.name, entry.token, link);
  await textPatient(call, {patient, subjectId: entry.id, text});
};
