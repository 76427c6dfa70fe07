import {and, count, desc, eq, inArray, isNull} from 'drizzle-orm';

import {toE164} from '../../../../../contract/rules/toE164';
import {Refusal} from '../../../shared/refusals/Refusal';
import type {Work} from '../../../shared/work/work';
import {clinics} from '../../clinics/tables';
import {patients} from '../../patients/tables';
import {members, users} from '../tables';

const listClinicCountries = async ({unscopedDb}: Work) => {
  const rows = await unscopedDb
    .select({country: clinics.country})
    .from(clinics)
    .groupBy(clinics.country)
    .orderBy(desc(count()), clinics.country);
  return rows.map(({country}) => country);
};

/** What a typed number can mean, the likeliest first. */
export const readTypedPhone = async (work: Work, text: string, country?: string) => {
  const exact = toE164(text, country);
  const readings =
    exact || country ? [exact] : (await listClinicCountries(work)).map(each => toE164(text, each));
  const [likeliest, ...others] = readings.filter(reading => reading !== null);
  if (!likeliest) {
    throw new Refusal(400, 'phone_invalid', {field: 'phone'});
  }
  return [likeliest, ...others] as const;
};

/** A number with no country code is read in each country that has a clinic here. */
export const findPhone = async (work: Work, text: string) => {
  const readings = await readTypedPhone(work, text);
  const onRecords = await work.unscopedDb
    .selectDistinct({phone: patients.phone})
    .from(patients)
    .where(and(inArray(patients.phone, [...readings]), isNull(patients.mergedIntoId)));
  const verified = await work.unscopedDb
    .selectDistinct({phone: users.phone})
    .from(users)
    .innerJoin(members, and(eq(members.userId, users.id), eq(members.isActive, true)))
    .where(inArray(users.phone, [...readings]));
  const known = new Set([...onRecords, ...verified].map(row => row.phone));
  const phone = readings.find(reading => known.has(reading)) ?? readings[0];
  return {phone, isKnown: known.has(phone), isOnRecord: onRecords.some(row => row.phone === phone)};
};

export type FoundPhone = Awaited<ReturnType<typeof findPhone>>;
