import {type Placeholder, sql, type SQL} from 'drizzle-orm';

import type {Stationery} from '../../../../contract/rules/paper/pageContent';
import {clinicWide} from '../../shared/access/access';
import {preparedSql} from '../../shared/access/prepared';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {members} from '../accounts/tables';
import {clinics} from '../clinics/tables';
import {headerHistory} from './tables';

type Signing = {doctorId: string; signedAt: string};

const asItWas = (row: SQL, at: Placeholder) => sql`
  jsonb_populate_record(${row}, coalesce((
    select before from ${headerHistory} where owner_id = ${row}.id and changed_at > ${at}
    order by changed_at, id limit 1), '{}'))`;

const selectStationery = preparedSql<Stationery, Signing>(
  (scope, {doctorId, signedAt}) => sql`
  select doctor.paper, doctor.letterhead,
    json_build_object('name', doctor.display_name, 'qualification', doctor.qualification,
      'registrationNumber', doctor.registration_number, 'signatureId', doctor.signature_id) as prescriber,
    json_build_object('name', clinic.name, 'address', clinic.address, 'phone', clinic.phone,
      'logoId', clinic.logo_id) as clinic
  from ${members} doctor_now join ${clinics} clinic_now on clinic_now.id = doctor_now.clinic_id,
    ${asItWas(sql`doctor_now`, signedAt)} doctor, ${asItWas(sql`clinic_now`, signedAt)} clinic
  where doctor_now.id = ${doctorId} and ${scope.covers(clinicWide(sql`clinic_now.id`))}`,
);

/** The header and signature as they were at that time, on the paper that the doctor uses now. */
export const readStationery = async ({scope}: Call, {doctorId, signedAt}: Signing) =>
  foundOrDenied(await selectStationery(scope, {doctorId, signedAt}));
