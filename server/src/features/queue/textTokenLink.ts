import {millisecondsInHour} from 'date-fns/constants';

import {hideLinkSecret} from '../../../../contract/privateAddresses';
import type {WaitEntry} from '../../../../contract/schemas/queue';
import type {ClinicCall} from '../../shared/http/call';
import {later} from '../../shared/time/later';
import {textPatient} from '../notices/textPatient';
import {findPatient} from '../patients/findPatient';

const LIFETIME_MS = 2 * millisecondsInHour;

export const textTokenLink = async (call: ClinicCall, entry: WaitEntry) =>
  textPatient(call, {
    patient: await findPatient(call, entry.patientId),
    subjectId: entry.id,
    template: 'tokenLink',
    values: {
      clinic: call.actor.clinic.name,
      token: entry.token,
      link: hideLinkSecret(`${call.services.publicUrl}/app/t/${entry.linkKey}`),
    },
    expiresAt: later(call.now, LIFETIME_MS),
  });
