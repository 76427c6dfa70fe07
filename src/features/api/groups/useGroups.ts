import {useMemo} from 'react';

import type {Group} from '../../../../contract/schemas/groups';
import {useAppSelector} from '../../redux/hooks';
import {pickShown, useListSource} from '../../cache/useSource';
import {useGroupsQuery} from './groupsApi';
import {deleteGroup, saveGroup} from './groupWrites';

/** The member's own groups and the clinic's shared ones, with queued changes. */
export const useGroups = () => {
  const source = useListSource<Group>(useGroupsQuery(undefined, {selectFromResult: pickShown}));
  const saves = useAppSelector(saveGroup.selectPending);
  const deletions = useAppSelector(deleteGroup.selectPending);
  const stored = source.items;

  const items = useMemo(() => {
    const groups = [...(stored ?? []), ...saves.map(write => write.input)];
    const byId = new Map(groups.map(group => [group.id, group]));
    deletions.forEach(({input}) => byId.delete(input.id));
    return stored || byId.size > 0 ? [...byId.values()] : undefined;
  }, [stored, saves, deletions]);

  return {...source, items};
};
