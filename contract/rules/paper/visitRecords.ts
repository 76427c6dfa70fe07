import {millisecondsInHour} from 'date-fns/constants';

import type {StoredMedicineHistory} from '../../schemas/chart';
import type {FollowUp} from '../../schemas/followUps';
import type {Order} from '../../schemas/orders';
import type {Prescription, SignedDetails} from '../../schemas/prescriptions';
import type {Visit, Vitals} from '../../schemas/visits';
import type {Catalogue} from '../chart/currentMedicines';
import {latestOfDay} from '../visits/latestOfDay';
import type {PrintedPrescription} from './prescriptionBlocks';

const DESK_FOLLOW_UP_MS = 6 * millisecondsInHour;

/** The server has not received it, or its latest change. */
type Unsent = {isUnsent?: boolean};

/** Prescriptions and orders are the visit's. The other lists may hold any of the patient's. */
export type VisitRecords = {
  visit: Omit<Visit, 'notes'>;
  /** Someone else is asking for the sheet before the doctor has signed it. */
  isUnderWay?: boolean;
  /** The device has not saved every list that the sheet draws on. */
  isIncomplete?: boolean;
  patient: SignedDetails['patient'];
  corrections: string[];
  /** Oldest first. `at` orders each against the stops. */
  prescriptions: (PrintedPrescription &
    Pick<Prescription, 'id' | 'pharmacyId' | 'confirmedWarnings'> &
    Pick<SignedDetails, 'superseded'> &
    Unsent & {at: string})[];
  catalogue: Catalogue | undefined;
  orders: (Pick<Order, 'testType' | 'status' | 'centreName'> & Unsent)[];
  vitals: readonly Vitals[];
  stops: Omit<StoredMedicineHistory['stops'][number], 'memberName'>[];
  followUps: readonly (Pick<
    FollowUp,
    'visitId' | 'prescriptionId' | 'doctorId' | 'dueDate' | 'status' | 'note' | 'createdAt'
  > & {time?: string | null})[];
};

export const readVisitVitals = ({visit: {date, finishedAt}, vitals}: VisitRecords) => {
  const readings = vitals
    .filter(each => each.date === date && !each.enteredInErrorAt)
    .filter(({takenAt}) => !finishedAt || takenAt <= finishedAt);
  return latestOfDay(
    readings.sort((a, b) => b.takenAt.localeCompare(a.takenAt)),
    date,
  );
};

/** A stop made from the patient's record names no visit. Each medicine's latest is given. */
export const listVisitStops = ({visit, stops}: VisitRecords) => {
  const made = stops
    .filter(({visitId, date, memberId}) =>
      visitId ? visitId === visit.id : date === visit.date && memberId === visit.doctorId,
    )
    .sort((a, b) => a.at.localeCompare(b.at));
  return [...new Map(made.map(stop => [stop.medicineId, stop])).values()];
};

/** The desk sets a follow-up without naming the visit, as the patient leaves. */
export const listNextVisits = ({visit, followUps}: Pick<VisitRecords, 'visit' | 'followUps'>) =>
  followUps
    .filter(({visitId, prescriptionId, doctorId, createdAt, status}) => {
      const sinceStart = Date.parse(createdAt) - Date.parse(visit.createdAt);
      const isSetAtDesk =
        !prescriptionId &&
        doctorId === visit.doctorId &&
        sinceStart >= 0 &&
        sinceStart < DESK_FOLLOW_UP_MS;
      return status !== 'cancelled' && (visitId ? visitId === visit.id : isSetAtDesk);
    })
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate));
