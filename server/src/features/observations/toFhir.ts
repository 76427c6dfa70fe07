import type {Observation} from '@medplum/fhirtypes';

import {temperatureUnit} from '../../../../contract/rules/visits/temperatureUnit';
import {hl7Code, idOfPart, measured, referTo} from '../../shared/fhir/elements';
import type {vitals} from './tables';

export const loinc = (text: string, ...codes: string[]) => ({
  coding: codes.map(code => ({system: 'http://loinc.org', code})),
  text,
});

const finding = (
  code: ReturnType<typeof loinc>,
  value: number | null,
  unit: string,
  ucum?: string,
) => (value === null ? [] : [{code, valueQuantity: measured(value, unit, ucum)}]);

/** With the codes and units of FHIR's vital signs profile. */
export const toObservations = (reading: typeof vitals.$inferSelect) => {
  const {temperature} = reading;
  const isCelsius = temperature !== null && temperatureUnit(temperature) === '°C';
  const pressures = [
    ...finding(loinc('Systolic blood pressure', '8480-6'), reading.systolic, 'mmHg', 'mm[Hg]'),
    ...finding(loinc('Diastolic blood pressure', '8462-4'), reading.diastolic, 'mmHg', 'mm[Hg]'),
  ];
  const signs = [
    ...finding(loinc('Body weight', '29463-7'), reading.weightKg, 'kg'),
    ...finding(loinc('Body height', '8302-2'), reading.heightCm, 'cm'),
    ...finding(loinc('Heart rate', '8867-4'), reading.pulse, '/min'),
    ...finding(loinc('Oxygen saturation', '2708-6', '59408-5'), reading.spo2, '%'),
    ...finding(
      loinc('Body temperature', '8310-5'),
      temperature,
      isCelsius ? '°C' : '°F',
      isCelsius ? 'Cel' : '[degF]',
    ),
    ...(pressures.length > 0
      ? [{code: loinc('Blood pressure', '85354-9'), component: pressures}]
      : []),
  ];
  const sugar = finding(loinc('Glucose by glucometer', '41653-7'), reading.sugar, 'mg/dL');
  const inCategory =
    (category: string) =>
    (found: (typeof signs)[number]): Observation => ({
      resourceType: 'Observation',
      id: idOfPart(reading.id, found.code.text),
      status: 'final',
      category: [{coding: [hl7Code('observation-category', category)]}],
      subject: referTo('Patient', reading.patientId),
      effectiveDateTime: reading.takenAt,
      ...found,
    });
  return [...signs.map(inCategory('vital-signs')), ...sugar.map(inCategory('laboratory'))];
};
