import type {Group, GroupExtras, Habits} from '../../../../contract/schemas/groups';
import {definePending} from '../../outbox/definePending';
import {defineSubject} from '../../subjects/defineSubject';
import {AT_START, keepLive} from '../../subjects/offlineRead';
import {deleteGroup, saveGroup, setOwnDefault} from './groupWrites';

export const NO_EXTRAS: GroupExtras = {
  diagnosis: '',
  tests: [],
  advice: '',
  followUpInterval: null,
};

export const groupsApi = defineSubject({
  tag: 'Group',
  events: ['group.changed'],
  polling: 'slow',
  reads: ({read}) => ({groups: read('GET /groups')}),
  offline: ({groups}) => ({doctor: [keepLive(groups, undefined)]}),
  pending: definePending<Group>(({transform, remove}) => [
    transform(saveGroup, (groups, {input}) => [
      ...new Map([...groups, {...NO_EXTRAS, ...input}].map(group => [group.id, group])).values(),
    ]),
    remove(deleteGroup, ({id}) => id),
  ]),
});

export const habitsApi = defineSubject({
  tag: 'Habit',
  events: ['group.changed'],
  polling: 'slow',
  reads: ({read}) => ({habits: read('GET /habits', {tags: ['Habit', 'Group']})}),
  // Habits include a doctor's own default doses, which must arrive before any medicine does.
  offline: ({habits}) => ({doctor: [keepLive(habits, undefined, AT_START)]}),
  pending: definePending<Habits['ownDefaults'][number]>(({transform}) => [
    transform(setOwnDefault, (defaults, {input: {medicineId, directions}}) => {
      const others = defaults.filter(own => own.medicineId !== medicineId);
      return directions ? [...others, {...directions, medicineId}] : others;
    }),
  ]),
});
