import {createSelector} from '@reduxjs/toolkit';

import {dateAt} from '../../../../contract/rules/calendar';
import {birthFrom} from '../../../../contract/rules/patients/age';
import {
  allergiesAtRegistration,
  applyAllergyChange,
} from '../../../../contract/rules/patients/allergies';
import {toE164} from '../../../../contract/rules/toE164';
import type {Clinic} from '../../../../contract/schemas/clinics';
import type {EditPatientInput, Patient} from '../../../../contract/schemas/patients';
import type {QueuedWrite} from '../../outbox/write';
import type {RootState} from '../../redux/storeTypes';
import {selectClinic} from '../../session/sessionSlice';
import {changeAllergies, editPatient, registerPatient} from './patientWrites';
import {selectPatientList} from './selectPatientList';

/** Until the server has registered a patient, their `code` is empty. */
export type ShownPatient = Patient & {isUnsent?: boolean};

const withDetails = (
  patient: Patient,
  {input, queuedAt}: QueuedWrite<EditPatientInput>,
  clinic: Clinic | null,
): Patient => ({
  ...patient,
  ...birthFrom(input, dateAt(Date.parse(queuedAt), clinic?.utcOffsetMin)),
  name: input.name ?? patient.name,
  sex: input.sex ?? patient.sex,
  phone: input.phone === undefined ? patient.phone : toE164(input.phone ?? '', clinic?.country),
  address: input.address ?? patient.address,
  language: input.language ?? patient.language,
  wantsNotices: input.wantsNotices ?? patient.wantsNotices,
});

/** A refused registration is drawn too, so that it can be opened and corrected. */
const selectRegistered = createSelector(
  [registerPatient.selectAll, selectClinic],
  (writes, clinic) =>
    new Map(
      writes.map((write): [string, ShownPatient] => {
        const {id, name, sex, allergies} = write.input;
        const blank: Patient = {
          ...allergiesAtRegistration(allergies),
          id,
          name,
          sex,
          clinicId: clinic?.id ?? '',
          code: '',
          formerCodes: [],
          phone: null,
          dob: '',
          dobIsEstimate: false,
          address: '',
          language: 'en',
          wantsNotices: true,
          lastVisitDate: null,
          mergedIntoId: null,
          revision: 0,
          createdAt: write.queuedAt,
        };
        return [id, write.reply ?? {...withDetails(blank, write, clinic), isUnsent: true}];
      }),
    ),
);

const selectChanges = createSelector(
  [editPatient.selectPending, changeAllergies.selectPending, selectClinic],
  (edits, allergyChanges, clinic) =>
    [
      ...edits.map(write => ({write, apply: (old: Patient) => withDetails(old, write, clinic)})),
      ...allergyChanges.map(write => ({
        write,
        apply: (old: Patient) => ({...old, ...applyAllergyChange(old, write.input.change)}),
      })),
    ].sort((first, second) => first.write.order - second.write.order),
);

const newerOf = (first?: ShownPatient, second?: ShownPatient) =>
  !first || (second && second.revision > first.revision) ? second : first;

/** Gives the newest copy of a record that the device has, with its unsent changes drawn over it. */
export const selectFindPatient = createSelector(
  [selectPatientList, selectRegistered, selectChanges],
  (list, registered, changes) => {
    const drawn = new WeakMap<Patient, ShownPatient>();

    const withChanges = (base: ShownPatient) =>
      changes
        .filter(({write}) => write.input.id === base.id)
        .reduce<ShownPatient>((patient, {write, apply}) => {
          if (write.reply) {
            return write.reply.revision > patient.revision ? write.reply : patient;
          }
          return {...apply(patient), isUnsent: true};
        }, base);

    const draw = (id: string, fetched?: Patient): ShownPatient | undefined => {
      const liveId = fetched?.id ?? id;
      const base = newerOf(newerOf(list?.byId.get(liveId), fetched), registered.get(liveId));
      if (!base || base.mergedIntoId) {
        return base?.mergedIntoId ? draw(base.mergedIntoId) : undefined;
      }
      const patient = drawn.get(base) ?? withChanges(base);
      drawn.set(base, patient);
      return patient;
    };

    return draw;
  },
);

/** Follows a merge to the record that was kept. */
export const selectPatient = (state: RootState, id: string) => selectFindPatient(state)(id);

/** The patients that this device has registered or changed, and the list may not show yet. */
export const selectTouchedPatients = createSelector(
  [selectRegistered, selectChanges, selectFindPatient],
  (registered, changes, draw) =>
    [...new Set([...registered.keys(), ...changes.map(({write}) => write.input.id)])]
      .flatMap(id => draw(id) ?? [])
      .reverse(),
);
