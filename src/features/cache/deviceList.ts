import type {BaseQueryApi} from '@reduxjs/toolkit/query';

import type {RootState} from '../redux/storeTypes';
import {requireMember, type Services} from '../redux/services';
import {readList, saveList, toDeviceList, type DeviceList, type Row} from '../storage/savedList';
import {toApiError} from '../http/apiError';
import type {Http} from '../http/request';

type Since = DeviceList<Row>['since'];

export type Changes<Item> = {
  items: readonly Item[];
  since: Since;
  hasMore: boolean;
  /** Selects the cached rows to delete, before `items` are added. */
  drops?: (cached: Item) => boolean;
};

type FetchChanges<Item> = (
  http: Http,
  since: Since | undefined,
  mayBeBatched: boolean,
) => Promise<Changes<Item>>;

const catchUp = async <Item extends Row>(
  fetchChanges: (since: Since | undefined) => Promise<Changes<Item>>,
  cached: DeviceList<Item> | undefined,
  maxRows: number,
): Promise<{list: DeviceList<Item>; change?: {since: Since; rows: Item[]}}> => {
  let page = await fetchChanges(cached?.since);
  if (cached && page.items.length === 0 && !page.drops && !page.hasMore) {
    return {list: cached};
  }
  const byId = new Map(cached?.byId);
  const rows: Item[] = [];
  let hasDropped = false;
  for (;;) {
    if (page.drops) {
      [...byId.values()].filter(page.drops).forEach(row => byId.delete(row.id));
      hasDropped = true;
    }
    for (const row of page.items) {
      byId.set(row.id, row);
      rows.push(row);
    }
    if (cached && byId.size > maxRows) {
      return catchUp(fetchChanges, undefined, maxRows);
    }
    // A weak connection keeps what it has fetched, and the next try carries on from there.
    const next = page.hasMore && (await fetchChanges(page.since).catch(() => undefined));
    if (!next) {
      const change = cached && !hasDropped ? {since: cached.since, rows} : undefined;
      return {list: toDeviceList(byId, page.since), change};
    }
    page = next;
  }
};

/**
 * A query for a long list that is saved on the device in chunks. A refetch brings only the changes.
 * Past `maxRows` it starts again from nothing.
 */
export const deviceList = <Item extends Row>(
  name: string,
  fetchChanges: FetchChanges<Item>,
  maxRows = Infinity,
) => ({
  structuralSharing: false,
  queryFn: async (_argument: void, {extra, getState, queryCacheKey = ''}: BaseQueryApi) => {
    try {
      const {device} = extra as Services;
      const {cache, http} = requireMember(extra as Services);
      const entry = (getState() as RootState).api.queries[queryCacheKey];
      const cached = entry?.data as DeviceList<Item> | undefined;
      const saved =
        !cached && (await device.tabs.withLock(name, () => readList<Item>(cache, name)));
      if (saved) {
        return {data: saved, meta: {isFromDevice: true}};
      }
      // Any page but the first of a refetch is long, and would delay the reads beside it.
      const fetchPage = (since?: Since) =>
        fetchChanges(http, since, !!cached && since === cached.since);
      const {list, change} = await catchUp(fetchPage, cached, maxRows);
      if (list !== cached) {
        void device.tabs.withLock(name, () => saveList(cache, name, list, change));
      }
      return {data: list};
    } catch (error) {
      return {error: toApiError(error)};
    }
  },
});
