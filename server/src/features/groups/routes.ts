import {TEAM} from '../../../../contract/schemas/accounts';
import {idParams, pageOf} from '../../../../contract/schemas/common';
import {groupSchema, habitsSchema, saveGroupInput} from '../../../../contract/schemas/groups';
import {typedDirectionsInput} from '../../../../contract/schemas/prescriptions';
import {type Feature, route} from '../../shared/http/route';
import {deleteGroup, saveGroup} from './changeGroups';
import {listGroups} from './listGroups';
import {readHabits} from './readHabits';
import {setOwnDefault} from './setOwnDefault';

export const groupsFeature: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/groups',
      summary: "List your own medicine groups and the clinic's shared ones",
      allow: TEAM,
      reply: pageOf(groupSchema),
      handle: listGroups,
    }),
    route({
      method: 'post',
      path: '/groups',
      summary: 'Create or replace a medicine group (a shared one needs the admin flag)',
      allow: TEAM,
      body: saveGroupInput,
      reply: groupSchema,
      status: 201,
      handle: (call, {body}) => saveGroup(call, body),
    }),
    route({
      method: 'delete',
      path: '/groups/:id',
      summary: 'Delete a medicine group',
      allow: TEAM,
      params: idParams,
      handle: (call, {params}) => deleteGroup(call, params.id),
    }),
    route({
      method: 'get',
      path: '/habits',
      summary: 'Read your frequent medicines, own defaults and usual diagnoses',
      allow: ['doctor'],
      reply: habitsSchema,
      handle: readHabits,
    }),
    route({
      method: 'put',
      path: '/habits/defaults/:id',
      summary: 'Set your own default directions for a medicine',
      allow: ['doctor'],
      params: idParams,
      body: typedDirectionsInput,
      handle: (call, {params, body}) => setOwnDefault(call, params.id, body),
    }),
    route({
      method: 'delete',
      path: '/habits/defaults/:id',
      summary: 'Forget your own default directions for a medicine',
      allow: ['doctor'],
      params: idParams,
      handle: (call, {params}) => setOwnDefault(call, params.id, null),
    }),
  ],
};
