import {pickShown, useListSource} from '../../cache/useSource';
import {usePendingRows} from '../../outbox/usePending';
import {groupsApi} from './groupsApi';

/** The member's own groups and the clinic's shared ones, with queued changes. */
export const useGroups = () => {
  const source = useListSource(groupsApi.useGroupsQuery(undefined, {selectFromResult: pickShown}));
  const rows = usePendingRows(groupsApi.pending, source.items);
  return {...source, items: source.items || rows.length > 0 ? rows : undefined};
};
