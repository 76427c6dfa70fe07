import type {ClinicCall} from '../http/call';
import {clinicDay} from './clinicTime';

/** The clinic's date when the caller acted, however long the write then waited. */
export const dayDone = ({actor, doneAt}: ClinicCall) =>
  clinicDay(actor.clinic.timezone, new Date(doneAt)).today;
