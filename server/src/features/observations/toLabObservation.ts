import type {Observation, Quantity} from '@medplum/fhirtypes';

import {sideOf} from '../../../../contract/rules/chart/judgeLabValue';
import type {LabValue} from '../../../../contract/schemas/labValues';
import {hl7Code, ifAny, measured, referTo, toNotes} from '../../shared/fhir/elements';
import {loinc} from './toFhir';

/** The usual units that UCUM spells differently. */
const UCUM: Partial<Record<string, string>> = {
  '/cumm': '/uL',
  'million/cumm': '10*6/uL',
  '/hpf': '/[HPF]',
  'mL/min/1.73 m²': 'mL/min/{1.73_m2}',
  'mIU/L': 'm[IU]/L',
  'IU/mL': '[IU]/mL',
  'U/g Hb': 'U/g{Hb}',
  ratio: '{INR}',
};

const inUsualUnit = (number: number, unit: string) =>
  measured(number, unit, UCUM[unit] ?? unit.replace('µ', 'u'));

const toInterpretation = (value: LabValue) => {
  const side = sideOf(value);
  if (!side) {
    return value.flag === 'normal' ? 'N' : 'A';
  }
  return (side === 'low' ? 'L' : 'H').repeat(value.flag === 'critical' ? 2 : 1);
};

/** A LOINC code implies a kind of unit, so a figure is given in the test's usual unit. */
export const toLabObservation = (value: LabValue): Observation => {
  const {name, loinc: code, number, comparator, unit, standard} = value.reading;
  const written = [value.value, value.unit].filter(Boolean).join(' ');
  const quantity: Quantity | false = number !== null && {
    ...(standard
      ? inUsualUnit(standard.number, standard.unit)
      : {value: number, unit: unit ?? undefined}),
    comparator: comparator ?? undefined,
  };
  const edge = (figure?: number) =>
    standard && figure !== undefined ? inUsualUnit(figure, standard.unit) : undefined;
  const range = {
    low: edge(standard?.range?.low),
    high: edge(standard?.range?.high),
    text: value.range ?? undefined,
  };
  return {
    resourceType: 'Observation',
    id: value.id,
    status: value.correctedAt ? 'corrected' : 'final',
    category: [{coding: [hl7Code('observation-category', 'laboratory')]}],
    code: code && (standard || !quantity) ? loinc(name, code) : {text: name},
    subject: referTo('Patient', value.patientId),
    effectiveDateTime: value.takenOn,
    issued: value.recordedAt,
    performer: ifAny(value.centreId, id => [referTo('Organization', id)]),
    ...(quantity ? {valueQuantity: quantity} : {valueString: written}),
    interpretation: ifAny(value.flag, () => [
      {coding: [hl7Code('v3-ObservationInterpretation', toInterpretation(value))]},
    ]),
    note: toNotes(standard !== null && standard.unit !== unit && `Reported as ${written}`),
    referenceRange: (range.low ?? range.high ?? range.text) ? [range] : undefined,
  };
};
