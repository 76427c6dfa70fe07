import {eq} from 'drizzle-orm';

import {clinics} from '../../server/src/features/clinics/tables';
import type {Place} from '../people';
import {addCast, DEMO_CLINIC_ID} from './cast';
import {seedCentres} from './centres';
import {seedFollowUps} from './followUps';
import {seedPastDays} from './pastDays';
import {seedPatientsAndQueue} from './patientsAndQueue';
import {seedPrescribing} from './prescribing';

export const seedDemoOnce = async (place: Place) => {
  if (await place.db.$count(clinics, eq(clinics.id, DEMO_CLINIC_ID))) {
    return;
  }
  const cast = await addCast(place);
  await seedPatientsAndQueue(cast);
  await seedPrescribing(cast);
  await seedCentres(cast);
  await seedFollowUps(cast);
  await seedPastDays(cast);
};
