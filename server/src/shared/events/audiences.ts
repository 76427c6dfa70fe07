import type {Actor} from '../access/actor';

export type Audience =
  `${'team' | 'lobby' | 'board' | 'patient' | 'family' | 'centre' | 'member' | 'session' | 'link'}:${string}`;

/** A clinic's doctors and staff. */
export const toTeam = (clinicId: string): Audience => `team:${clinicId}`;

/** A clinic's patients, token links and displays. Send them a doctor's ID, never an entry's. */
export const toWaitingRoom = (clinicId: string): Audience => `lobby:${clinicId}`;

/** Those in the waiting room who see how long each queue is: patients' apps and displays. */
export const toBoards = (clinicId: string): Audience => `board:${clinicId}`;

export const toPatient = (patientId: string): Audience => `patient:${patientId}`;

/** Everyone with a sign-in to this patient, whichever of their family's records they have open. */
export const toFamily = (patientId: string): Audience => `family:${patientId}`;

export const toCentre = (centreId: string): Audience => `centre:${centreId}`;
export const toMember = (memberId: string): Audience => `member:${memberId}`;
export const toSession = (sessionId: string): Audience => `session:${sessionId}`;

/** Whoever has one token link or display link open. */
export const toLink = (linkId: string): Audience => `link:${linkId}`;

export const audiencesOf = (actor: Actor): Audience[] => {
  const self = toMember(actor.memberId);
  switch (actor.role) {
    case 'patient':
      return [
        self,
        toPatient(actor.patientId),
        toWaitingRoom(actor.clinicId),
        toBoards(actor.clinicId),
      ];
    case 'centre':
      return [self, toCentre(actor.centreId)];
    default:
      return [self, toTeam(actor.clinicId)];
  }
};
