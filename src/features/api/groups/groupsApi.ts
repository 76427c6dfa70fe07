import type {Page} from '../../../../contract/schemas/common';
import type {Group, Habits} from '../../../../contract/schemas/groups';
import {api} from '../../cache/api';

export const groupsApi = api.injectEndpoints({
  endpoints: build => ({
    groups: build.query<Page<Group>, void>({query: () => '/groups', providesTags: ['Group']}),
    habits: build.query<Habits, void>({query: () => '/habits', providesTags: ['Habit', 'Group']}),
  }),
});

export const {useGroupsQuery} = groupsApi;
