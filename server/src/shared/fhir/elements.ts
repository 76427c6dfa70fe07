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

export type Contact = {phone?: string | null; otherPhones?: string[]; address?: string};

export const toContact = ({phone, otherPhones = [], address}: Contact) => ({
  telecom: ifAny([...(phone ? [phone] : []), ...otherPhones], phones =>
    phones.map(value => ({system: 'phone' as const, value})),
  ),
  address: ifAny(address, text => [{text}]),
});

export const toNotes = (...texts: (string | false)[]) =>
  ifAny(
    texts.flatMap(text => (text ? {text} : [])),
    notes => notes,
  );

type Request = Record<'id' | 'patientId' | 'doctorId' | 'createdAt' | 'note', string> & {
  visitId: string | null;
};

/** The elements that every ServiceRequest has. */
export const serviceRequest = (request: Request) => ({
  resourceType: 'ServiceRequest' as const,
  id: request.id,
  subject: referTo('Patient', request.patientId),
  encounter: ifAny(request.visitId, id => referTo('Encounter', id)),
  authoredOn: request.createdAt,
  requester: referTo('Practitioner', request.doctorId),
  note: toNotes(request.note),
});
