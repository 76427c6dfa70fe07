import {type Feature, route} from '../../shared/http/route';
import {changeAdviceLines} from './changeAdviceLines';
import {deleteGroup, saveGroup} from './changeGroups';
import {listGroups} from './listGroups';
import {readHabits} from './readHabits';
import {setOwnDefault} from './setOwnDefault';

export const groupsFeature: Feature = {
  routes: [
    route('GET /groups', listGroups),
    route('POST /groups', (call, {body}) => saveGroup(call, body)),
    route('DELETE /groups/:id', (call, {params}) => deleteGroup(call, params.id)),
    route('GET /habits', readHabits),
    route('POST /habits/advice', (call, {body}) => changeAdviceLines(call, body)),
    route('PUT /habits/defaults/:id', (call, {params, body}) =>
      setOwnDefault(call, params.id, body),
    ),
    route('DELETE /habits/defaults/:id', (call, {params}) => setOwnDefault(call, params.id, null)),
  ],
};
