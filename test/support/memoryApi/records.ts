import {randomUUID} from 'node:crypto';

import {TEAM} from '../../../contract/schemas/accounts';
import {foundOrDenied} from '../../../server/src/shared/refusals/Refusal';

export const EVERYONE = [...TEAM, 'patient', 'centre'];

export const page = items => ({items, nextCursor: null});

export const inScope = ({member}, rows) =>
  rows.filter(row => {
    if (member.role === 'centre') {
      return (row.centreId ?? row.pharmacyId) === member.centreId && row.status !== 'draft';
    }
    if (member.role === 'patient') {
      return (row.patientId ?? row.id) === member.patientId && row.status !== 'draft';
    }
    return row.clinicId === member.clinicId;
  });

export const find = (call, rows, id) =>
  foundOrDenied(inScope(call, rows).filter(row => row.id === id));

/** The rows in the caller's scope that have each of the given values, newest first. */
export const list = (call, rows, wanted = {}) =>
  inScope(call, rows)
    .filter(row => Object.entries(wanted).every(([key, value]) => !value || row[key] === value))
    .reverse();

export const insert = (call, rows, {id = randomUUID(), ...fields}) => {
  call.status = 201;
  rows.push({id, clinicId: call.member.clinicId, createdAt: call.at, ...fields});
  return rows.at(-1);
};
