import {eq} from 'drizzle-orm';

import {buildFirstMedicineLists} from '../../server/src/features/chart/medicineLists';
import {clinics} from '../../server/src/features/clinics/tables';
import type {Services} from '../../server/src/shared/services';
import type {SeedTarget} from '../people';
import {addDemoClinic, DEMO_CLINIC_ID} from './demoClinic';
import {seedAppointments} from './appointments';
import {seedCentres} from './centres';
import {seedCharts} from './charts';
import {seedDogBite} from './dogBite';
import {seedFollowUps} from './followUps';
import {seedLabValues} from './labValues';
import {seedMoney} from './money';
import {seedPastDays} from './pastDays';
import {seedPatientsAndQueue} from './patientsAndQueue';
import {seedPrescribing} from './prescribing';

export const seedDemoOnce = async (target: SeedTarget & Pick<Services, 'inTransaction'>) => {
  if (await target.db.$count(clinics, eq(clinics.id, DEMO_CLINIC_ID))) {
    return;
  }
  const demo = await addDemoClinic(target);
  await seedPatientsAndQueue(demo);
  await seedPrescribing(demo);
  await target.inTransaction(buildFirstMedicineLists);
  await seedCharts(demo);
  await seedCentres(demo);
  await seedLabValues(demo);
  await seedFollowUps(demo);
  await seedPastDays(demo);
  await seedAppointments(demo);
  await seedMoney(demo);
  await seedDogBite(demo);
};
