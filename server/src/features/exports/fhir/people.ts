import type {AllergyIntolerance, Organization, Patient, Practitioner} from '@medplum/fhirtypes';

import type {PatientRow} from '../../patients/findPatient';
import {hl7Code, idOfPart, ifAny, referTo, urnOf} from './elements';
import type {Chart} from './readChart';

const GENDERS = {m: 'male', f: 'female', other: 'other'} as const;
const NO_KNOWN_ALLERGY = {
  system: 'http://snomed.info/sct',
  code: '716186003',
  display: 'No known allergy',
};

type Contact = {phone?: string | null; address?: string};

const toContact = ({phone, address}: Contact) => ({
  telecom: ifAny(phone, value => [{system: 'phone' as const, value}]),
  address: ifAny(address, text => [{text}]),
});

export const toOrganization = (place: Contact & {id: string; name: string}): Organization => ({
  resourceType: 'Organization',
  id: place.id,
  name: place.name,
  ...toContact(place),
});

export const toPractitioner = (doctor: Chart['doctors'][number]): Practitioner => ({
  resourceType: 'Practitioner',
  id: doctor.id,
  identifier: ifAny(doctor.registrationNumber, value => [
    {type: {coding: [hl7Code('v2-0203', 'MD')]}, value},
  ]),
  name: [{text: doctor.displayName}],
  qualification: ifAny(doctor.qualification, text => [{code: {text}}]),
});

export const toPatient = (patient: PatientRow): Patient => ({
  resourceType: 'Patient',
  id: patient.id,
  identifier: [patient.code, ...patient.formerCodes].map((value, place) => ({
    use: place === 0 ? 'usual' : 'old',
    type: {coding: [hl7Code('v2-0203', 'MR')]},
    system: urnOf(patient.clinicId),
    value,
  })),
  name: [{text: patient.name}],
  gender: GENDERS[patient.sex],
  // A date worked out from an age would pass for a real birthday elsewhere.
  birthDate: patient.dobIsEstimate ? patient.dob.slice(0, 4) : patient.dob,
  ...toContact(patient),
  communication: [{language: {coding: [{system: 'urn:ietf:bcp:47', code: patient.language}]}}],
  managingOrganization: referTo('Organization', patient.clinicId),
});

/** "None known" is a statement of its own. "Not asked" says nothing. */
export const toAllergyIntolerances = ({id, allergies, allergiesAsked}: PatientRow) => {
  const codes =
    allergiesAsked && allergies.length === 0
      ? [{coding: [NO_KNOWN_ALLERGY], text: NO_KNOWN_ALLERGY.display}]
      : allergies.map(text => ({text}));
  return codes.map((code): AllergyIntolerance => ({
    resourceType: 'AllergyIntolerance',
    id: idOfPart(id, code.text),
    clinicalStatus: {coding: [hl7Code('allergyintolerance-clinical', 'active')]},
    code,
    patient: referTo('Patient', id),
  }));
};
