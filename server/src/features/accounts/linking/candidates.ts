import {and, eq, gt, inArray, isNotNull, isNull, or, sql} from 'drizzle-orm';

import {ADULT_YEARS, ageInMonths} from '../../../../../contract/rules/patients/age';
import {clinicDay} from '../../../shared/time/clinicTime';
import type {Work} from '../../../shared/work/work';
import {clinics} from '../../clinics/tables';
import {patients} from '../../patients/tables';
import type {User} from '../findUser';
import {members, patientClaims} from '../tables';

const isAdultOn = (today: string, dob: string) => ageInMonths(dob, today) >= ADULT_YEARS * 12;

/** The records for which a user has the first proof: their phone is on it, or they were invited. */
export const findCandidates = async ({unscopedDb, at, now}: Work, user: User) => {
  const selectClaims = () =>
    unscopedDb
      .select({id: patientClaims.patientId})
      .from(patientClaims)
      .where(and(eq(patientClaims.userId, user.id), gt(patientClaims.expiresAt, at)));
  const {id, clinicId, name, phone, dob, dobIsEstimate} = patients;
  const locked = await unscopedDb
    .select({id, clinicId, name, phone, dob, dobIsEstimate, timezone: clinics.timezone})
    .from(patients)
    .innerJoin(clinics, eq(clinics.id, clinicId))
    .where(
      and(
        or(sql`${phone} = ${user.phone}`, sql`${id} = any(array${selectClaims()})`),
        isNull(patients.mergedIntoId),
      ),
    )
    .orderBy(patients.createdAt, id)
    // A phone change or a merge then comes wholly before this link, or after it and revokes it.
    .for('share', {of: patients});
  // Read again once the patients are locked, since a merge may just have revoked one.
  const invitedIds = (await selectClaims().for('update')).map(claim => claim.id);
  const records = locked.filter(
    record => (record.phone && record.phone === user.phone) || invitedIds.includes(record.id),
  );
  const unlinked = await unscopedDb
    .select({patientId: members.patientId})
    .from(members)
    .where(
      and(
        inArray(
          members.patientId,
          records.map(record => record.id),
        ),
        isNotNull(members.unlinkedAt),
      ),
    );
  return records.map(record => ({
    ...record,
    isInvited: invitedIds.includes(record.id),
    isAdult: isAdultOn(clinicDay(record.timezone, now).today, record.dob),
    wasUnlinked: unlinked.some(({patientId}) => patientId === record.id),
  }));
};

export type Candidate = Awaited<ReturnType<typeof findCandidates>>[number];

// One birth date in two clinics is taken for one person; in one clinic it may be twins.
const areTwoAdultsOnOnePhone = (a: Candidate, b: Candidate) =>
  a.id !== b.id &&
  a.isAdult &&
  b.isAdult &&
  a.phone === b.phone &&
  (a.clinicId === b.clinicId || a.dob !== b.dob);

/** The records that a birth date opens. Adults at home know each other's, so it proves nothing there. */
export const matchBirthDate = (candidates: Candidate[], dob?: string) =>
  candidates.filter(
    record =>
      record.dob === dob &&
      !record.dobIsEstimate &&
      (record.isInvited ||
        (!record.wasUnlinked && !candidates.some(other => areTwoAdultsOnOnePhone(record, other)))),
  );
