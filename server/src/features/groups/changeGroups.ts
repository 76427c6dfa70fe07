import {randomUUID} from 'node:crypto';
import {and, eq, ne, sql} from 'drizzle-orm';

import {mayEditGroup} from '../../../../contract/rules/prescribing/mayEditGroup';
import {withoutRepeats} from '../../../../contract/rules/visits/textList';
import {MAX_GROUPS, type SaveGroupInput} from '../../../../contract/schemas/groups';
import {toTeam} from '../../shared/events/audiences';
import type {Call, TeamCall} from '../../shared/http/call';
import {accessDenied, foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {requireMedicines} from '../prescriptions/requireMedicines';
import {medicineGroups} from './tables';

const requireEditable = ({actor}: TeamCall, group: {ownerDoctorId: string | null}) => {
  if (!mayEditGroup({...actor, id: actor.memberId}, group)) {
    throw accessDenied();
  }
};

const lockGroup = ({scope}: Call, id: string) =>
  scope.select(medicineGroups, eq(medicineGroups.id, id)).for('update');

const announce = (call: TeamCall, action: 'saved' | 'deleted', id: string) => {
  call.audit(`group.${action}`, {id});
  call.emit('group.changed', id, toTeam(call.actor.clinicId));
};

export const saveGroup = async (call: TeamCall, input: SaveGroupInput) => {
  const {scope, actor} = call;
  const {id = randomUUID(), name, items} = input;
  const [before] = await lockGroup(call, id);
  const isShared = input.isShared ?? (before ? !before.ownerDoctorId : false);
  const ownerDoctorId = isShared || actor.role === 'staff' ? null : actor.memberId;
  const {
    diagnosis = before?.diagnosis ?? '',
    tests = before?.tests ?? [],
    advice = before?.advice ?? '',
    followUpInterval = before?.followUpInterval ?? null,
  } = input;
  const parts = {items, diagnosis, tests: withoutRepeats(tests), advice, followUpInterval};
  const group = {id, clinicId: actor.clinicId, ownerDoctorId, name, ...parts};
  requireEditable(call, before ?? group);
  requireEditable(call, group);
  const medicineIds = items.map(item => item.medicineId);
  requireMedicines(items, await lookUpMedicines(scope, medicineIds));

  const hasSameOwner = sql`${medicineGroups.ownerDoctorId} is not distinct from ${ownerDoctorId}`;
  const others = and(hasSameOwner, ne(medicineGroups.id, id));
  if ((await scope.count(medicineGroups, others)) >= MAX_GROUPS) {
    throw new Refusal(409, 'too_many_groups', {values: {limit: MAX_GROUPS}});
  }
  const save = before
    ? scope.update(medicineGroups, id, group)
    : scope.insert(medicineGroups, group).onConflictDoNothing();
  if (!(await save).rowCount) {
    throw accessDenied();
  }
  announce(call, 'saved', id);
  return group;
};

export const deleteGroup = async (call: TeamCall, id: string) => {
  requireEditable(call, foundOrDenied(await lockGroup(call, id)));
  await call.scope.delete(medicineGroups, id);
  announce(call, 'deleted', id);
};
