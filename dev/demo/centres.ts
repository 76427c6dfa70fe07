import {and, desc, eq} from 'drizzle-orm';

import type {Order} from '../../contract/schemas/orders';
import type {Report} from '../../contract/schemas/reports';
import {patients} from '../../server/src/features/patients/tables';
import {visits} from '../../server/src/features/visits/tables';
import {drawReportPdf} from '../drawReportPdf';
import {uploadForm} from '../uploadForm';
import {type DemoClinic, LOGINS} from './demoClinic';
import {type Referral, REFERRALS} from './referrals';

const PATIENTS_PER_CENTRE = 7;
/** Who gets the lab's results, in order. All three are in today's queue. */
const TESTED = [LOGINS.patient.displayName, 'Farida Sheikh', 'Ramesh Joshi'];

/** Each patient's latest visit. */
const findVisits = async ({target, clinicId}: DemoClinic) => {
  const latest = await target.db
    .selectDistinctOn([patients.code], {id: visits.id, name: patients.name})
    .from(visits)
    .innerJoin(patients, eq(patients.id, visits.patientId))
    .where(and(eq(visits.clinicId, clinicId), eq(visits.status, 'done')))
    .orderBy(patients.code, desc(visits.createdAt));
  const rank = ({name}: {name: string}) => [...TESTED, name].indexOf(name);
  return latest.filter(({name}) => /^[ -~]+$/.test(name)).sort((a, b) => rank(a) - rank(b));
};

const seedCentre = async (
  demo: DemoClinic,
  referral: Referral,
  nextVisitId: () => string | undefined,
) => {
  const {doctor} = demo;
  const centre = demo[referral.centre];
  const order = (testType: string, note = '') =>
    doctor.post<Order>('/orders', {
      visitId: nextVisitId(),
      centreId: centre.centreId,
      testType,
      note,
    });

  for (const {isSeen, ...result} of referral.results) {
    const {id, patient, centreName, doctorName} = await order(result.title);
    const pdf = drawReportPdf({
      ...result,
      centre: centreName ?? '',
      patient: `${patient.name}, ${patient.code}. Referred by ${doctorName}.`,
    });
    const values = result.rows.flatMap(([test, written = '', range]) => {
      const [value, unit] = written.split(' ');
      return range ? {test, value, unit, range} : [];
    });
    const fields = {summary: result.summary, values};
    const report = await centre.post<Report>(
      `/orders/${id}/report`,
      uploadForm(pdf, `${result.title}.pdf`, fields),
    );
    if (isSeen) {
      await doctor.get(report.fileUrl);
    }
  }
  const [, received, cancelled] = await Promise.all(
    referral.waiting.map(test => order(test, referral.note)),
  );
  await centre.patch(`/orders/${received?.id}`, {status: 'received'});
  await doctor.patch(`/orders/${cancelled?.id}`, {status: 'cancelled'});
};

export const seedCentres = async (demo: DemoClinic) => {
  const past = await findVisits(demo);
  await Promise.all(
    REFERRALS.map((referral, index) => {
      let turn = index * PATIENTS_PER_CENTRE;
      return seedCentre(demo, referral, () => past[turn++ % past.length]?.id);
    }),
  );
};
