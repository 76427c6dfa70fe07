import type {Role} from '../../../../../contract/schemas/accounts';
import {composeMail} from './composeMail';

type InviteDetails = {
  email: string;
  role: Role;
  placeName: string;
  /** Absent for a new clinic's owner. */
  inviterName?: string;
  link: string;
  days: number;
};

const AS_ROLE = {
  doctor: 'as a doctor',
  staff: 'as a member of staff',
  centre: 'to receive orders and prescriptions from clinics',
};

const wordsFor = ({role, placeName, inviterName}: InviteDetails) => {
  // The address may be mistyped, so a patient's invite does not say whose record it is.
  if (role === 'patient') {
    return {
      title: `Your records at ${placeName}`,
      body: `${placeName} has invited you to Turnwell, where you can follow the queue from home and see your prescriptions and reports. You will be asked for the patient's date of birth or a code from the desk.`,
      action: 'Accept the invite',
    };
  }
  if (!inviterName && role !== 'centre') {
    return {
      title: `Set up ${placeName} on Turnwell`,
      body: `${placeName} is ready. Sign in as its admin, invite your team and check in your first patient.`,
      action: 'Open your clinic',
    };
  }
  return {
    title: `Join ${placeName} on Turnwell`,
    body: `${inviterName ?? 'A clinic'} has invited you to join ${placeName} on Turnwell ${AS_ROLE[role]}.`,
    action: 'Accept the invite',
  };
};

export const inviteMail = (details: InviteDetails) =>
  composeMail({
    ...wordsFor(details),
    to: details.email,
    link: details.link,
    note: `The link works once, for ${details.days} days. If you were not expecting it, ignore this mail.`,
  });
