import * as z from 'zod';

import {oncePer} from '../../contract/rules/medicines/oncePer';
import {uploadForm} from '../../dev/uploadForm';
import {SAMPLE_ITEM, samplePicture} from './fillClinic';

export const nameOf = route => `${route.method.toUpperCase()} ${route.path}`;

// What an ID names: by its field, or by the start of the path where the field is only `id`.
const KIND_BY_FIELD = {
  patientId: 'patient',
  keptId: 'patient',
  duplicateId: 'patient',
  doctorId: 'doctor',
  memberId: 'patientMember',
  visitId: 'visit',
  followUpId: 'followUp',
  appointmentId: 'appointment',
  beforeId: 'waitEntry',
  centreId: 'lab',
  pharmacyId: 'pharmacy',
  defaultPharmacyId: 'pharmacy',
  orderId: 'order',
  medicineId: 'medicine',
  medicineIds: 'medicine',
  notSupplied: 'medicine',
  supplied: 'medicine',
  replaces: 'prescription',
  groupIds: 'group',
  entityId: 'prescription',
};

const KIND_BY_PATH = {
  appointments: 'appointment',
  audit: 'prescription',
  bills: 'bill',
  cashbook: 'closing',
  centres: 'lab',
  conditions: 'condition',
  'display-links': 'display',
  doctors: 'doctor',
  exports: 'patient',
  followups: 'followUp',
  groups: 'group',
  habits: 'medicine',
  imports: 'import',
  invites: 'invite',
  leave: 'leave',
  letters: 'letter',
  me: 'session',
  medicines: 'medicine',
  members: 'member',
  merges: 'merge',
  notices: 'notice',
  observations: 'labValue',
  orders: 'order',
  patients: 'patient',
  pictures: 'picture',
  prescriptions: 'prescription',
  reports: 'report',
  visits: 'visit',
  vitals: 'vitals',
  waitlist: 'waitEntry',
};

// What the body's `id` names, where the path has an `id` too.
const KIND_CREATED = {
  '/bills/:id/payments': 'payment',
  '/doctors/:id/leave': 'leave',
  '/patients/:id/medicines': 'fromElsewhere',
  '/patients/:id/medicines/stop': 'stop',
};

const TEXT_BY_FIELD = {
  email: 'someone@example.com',
  ownerEmail: 'owner@example.com',
  phone: '+919822011111',
  timezone: 'Asia/Kolkata',
  country: 'IN',
  upiId: 'clinic@bank',
  code: '123456',
  time: '10:00',
  from: '00:00',
  to: '24:00',
  reads: JSON.stringify([{url: '/orders'}, {url: '/reports'}]),
};

const NUMBER_BY_FIELD = {amount: 100};

// What a schema's own rules ask for beyond its required fields, given the field under test.
const EXTRA_BODY = {
  'POST /patients': () => ({dob: '1990-01-01'}),
  'POST /patients/:id/allergies': () => ({add: ['dust']}),
  'POST /vitals': () => ({weightKg: 60}),
  'POST /invites': field => (field === 'patientId' ? {role: 'patient'} : {}),
  'PATCH /waitlist/:id': field =>
    ({beforeId: {}, doctorId: {}, visitId: {status: 'in_consultation'}})[field] ?? {
      status: 'removed',
    },
  'PATCH /prescriptions/:id': () => ({status: 'cancelled'}),
  'PATCH /followups/:id': field =>
    field === 'doctorId' ? {dueDate: '2099-01-02'} : {status: 'cancelled'},
  'PATCH /appointments/:id': field =>
    field === 'doctorId' ? {date: '2099-01-02', time: '10:00'} : {status: 'cancelled'},
};

const describe = oncePer(schema => z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'}));
const plain = schema => schema.anyOf?.[0] ?? schema;
const fieldIn = path => path.findLast(step => typeof step === 'string');

const kindOf = (route, path) => {
  if (path.join('.') === 'body.id' && route.path in KIND_CREATED) {
    return KIND_CREATED[route.path];
  }
  const isNewReport = route.upload && path[0] === 'body';
  const subject = isNewReport ? 'reports' : route.path.split('/')[1];
  return /^ids?$/.test(fieldIn(path)) ? KIND_BY_PATH[subject] : KIND_BY_FIELD[fieldIn(path)];
};

/** Every place in a route's path, query and body that takes a value. */
export const slotsOf = route => {
  const walk = (described, path) => {
    const schema = plain(described);
    const isId = schema.format === 'uuid';
    const inner = Object.entries(schema.properties ?? {}).flatMap(([field, child]) =>
      walk(child, [...path, field]),
    );
    const items = schema.items ? walk(schema.items, [...path, 0]) : [];
    return [{path, isId, kind: isId ? kindOf(route, path) : undefined}, ...inner, ...items];
  };
  return ['params', 'query', 'body']
    .filter(part => route[part])
    .flatMap(part => walk(describe(route[part]), [part]).slice(1));
};

/** A request that is well formed and uses `ids`, except that `value` stands at `slot`. */
export const sampleRequest = (route, ids, slot, value) => {
  const target = slot?.path.join('.');
  const leadsToTarget = path => `${target}.`.startsWith(`${path.join('.')}.`);

  const sample = (described, path) => {
    const schema = plain(described);
    const field = fieldIn(path);
    if (path.join('.') === target) {
      return value;
    }
    if (schema.properties) {
      const wanted = Object.entries(schema.properties).filter(
        ([name]) => schema.required?.includes(name) || leadsToTarget([...path, name]),
      );
      return Object.fromEntries(
        wanted.map(([name, child]) => [name, sample(child, [...path, name])]),
      );
    }
    if (schema.items) {
      return [sample(schema.items, [...path, 0])];
    }
    if (path.includes('items') && field in SAMPLE_ITEM) {
      return SAMPLE_ITEM[field];
    }
    const byFormat = {
      uuid: ids[kindOf(route, path)],
      date: '2099-01-02',
      'date-time': '2027-01-01T00:00:00Z',
    };
    const byType = {boolean: true, integer: schema.minimum ?? 1, number: schema.minimum ?? 1};
    return (
      schema.enum?.[0] ??
      schema.const ??
      byFormat[schema.format] ??
      NUMBER_BY_FIELD[field] ??
      byType[schema.type] ??
      TEXT_BY_FIELD[field] ??
      'sample of text'
    );
  };

  const part = name => route[name] && sample(describe(route[name]), [name]);
  const extra = EXTRA_BODY[nameOf(route)]?.(slot && fieldIn(slot.path));
  return {
    params: part('params'),
    query: part('query'),
    body: route.body && {...extra, ...part('body')},
  };
};

const asText = value => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

export const sendRequest = async (person, route, {params, query = {}, body, headers}) => {
  const path = route.path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(asText(params[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query).map(([name, value]) => [name, asText(value)]),
  );
  const content = route.upload ? uploadForm(await samplePicture(), 'scan.png', body) : body;
  return person.call(route.method, `${path}?${search}`, {body: content, headers});
};
