import type {Organization, Practitioner} from '@medplum/fhirtypes';

import {type Contact, hl7Code, ifAny, toContact} from '../../../shared/fhir/elements';
import type {members} from '../../accounts/tables';

export const toOrganization = (
  organisation: Contact & {id: string; name: string},
): Organization => ({
  resourceType: 'Organization',
  id: organisation.id,
  name: organisation.name,
  ...toContact(organisation),
});

export const toPractitioner = (doctor: typeof members.$inferSelect): Practitioner => ({
  resourceType: 'Practitioner',
  id: doctor.id,
  identifier: ifAny(doctor.registrationNumber, value => [
    {type: {coding: [hl7Code('v2-0203', 'MD')]}, value},
  ]),
  name: [{text: doctor.displayName}],
  qualification: ifAny(doctor.qualification, text => [{code: {text}}]),
});
