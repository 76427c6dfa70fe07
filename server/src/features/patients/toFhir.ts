import type {AllergyIntolerance, Observation, Patient} from '@medplum/fhirtypes';

import {hl7Code, idOfPart, referTo, toContact, urnOf} from '../../shared/fhir/elements';
import type {PatientRow} from './tables';

const GENDERS = {m: 'male', f: 'female', other: 'other'} as const;
const NO_KNOWN_ALLERGY = {
  system: 'http://snomed.info/sct',
  code: '716186003',
  display: 'No known allergy',
};

export const toPatientResource = (patient: PatientRow): Patient => ({
  resourceType: 'Patient',
  id: patient.id,
  identifier: [patient.code, ...patient.formerCodes].map((value, index) => ({
    use: index === 0 ? 'usual' : 'old',
    type: {coding: [hl7Code('v2-0203', 'MR')]},
    system: urnOf(patient.clinicId),
    value,
  })),
  name: [{text: patient.name}],
  gender: GENDERS[patient.sex],
  // A date worked out from an age would pass for a real birthday elsewhere.
  birthDate: patient.dobIsEstimate ? patient.dob.slice(0, 4) : patient.dob,
  deceasedDateTime: patient.diedOn ?? undefined,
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

export const toPregnancyObservations = (patient: PatientRow): Observation[] => {
  const {id, pregnancyDueDate, breastfeedingSince} = patient;
  const observe = (text: string, code: string, value: Partial<Observation>): Observation[] => [
    {
      resourceType: 'Observation',
      id: idOfPart(id, text),
      status: 'final',
      code: {coding: [{system: 'http://loinc.org', code}], text},
      subject: referTo('Patient', id),
      ...value,
    },
  ];
  return [
    pregnancyDueDate
      ? observe('Estimated delivery date', '11778-8', {valueDateTime: pregnancyDueDate})
      : [],
    breastfeedingSince
      ? observe('Breastfeeding status', '63895-7', {
          effectiveDateTime: breastfeedingSince,
          valueCodeableConcept: {text: 'Breastfeeding'},
        })
      : [],
  ].flat();
};
