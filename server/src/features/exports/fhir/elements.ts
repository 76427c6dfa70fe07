import type {ResourceType} from '@medplum/fhirtypes';
import {v5 as nameBasedUuid} from 'uuid';

export const urnOf = (id: string) => `urn:uuid:${id}`;

export const referTo = (type: ResourceType, id: string) => ({reference: `${type}/${id}`});

/** For a resource made from a part of one record. It is the same in every export. */
export const idOfPart = (recordId: string, part: string | number) =>
  nameBasedUuid(`${urnOf(recordId)}#${part}`, nameBasedUuid.URL);

/** FHIR allows no empty text or list, so such an element is left out. */
export const ifAny = <Value extends {length: number}, Element>(
  value: Value | null | undefined,
  toElement: (value: Value) => Element,
) => (value?.length ? toElement(value) : undefined);

export const hl7Code = (system: string, code: string) => ({
  system: `http://terminology.hl7.org/CodeSystem/${system}`,
  code,
});

export const measured = (value: number, unit: string, code = unit) => ({
  value,
  unit,
  system: 'http://unitsofmeasure.org',
  code,
});
