import type {ApiRequest, Http} from '../http/request';
import type {Tag, TagType} from './tags';

/** The records that one or more screens have open. `key` is in the path or query of their read. */
type Opening = {
  type: TagType;
  key: string;
  screens: Set<{isFocused: () => boolean}>;
  /** The records whose view the audit log has, or has been sent. */
  loggedIds: Set<string>;
};

const openings = new Map<string, Opening>();

/** The opening lasts until its last screen closes. */
export const joinOpening = (type: TagType, key: string, isFocused: () => boolean) => {
  const name = `${type} ${key}`;
  const opening: Opening = openings.get(name) ?? {
    type,
    key,
    screens: new Set(),
    loggedIds: new Set(),
  };
  const screen = {isFocused};
  openings.set(name, opening);
  opening.screens.add(screen);
  return {
    loggedIds: opening.loggedIds,
    leave: () => {
      opening.screens.delete(screen);
      if (opening.screens.size === 0) {
        openings.delete(name);
      }
    },
  };
};

const findShowing = ({path, params = {}}: ApiRequest, tags: readonly Tag[]) =>
  [...openings.values()].filter(
    ({type, key, screens}) =>
      tags.some(tag => typeof tag === 'object' && tag.type === type) &&
      [...path.split('/'), ...Object.values(params)].includes(key) &&
      [...screens].some(screen => screen.isFocused()),
  );

/** The server logs a read as a view if a screen is showing it, and otherwise as a copy. */
export const sendRead = async (http: Http, request: ApiRequest, tags: readonly Tag[]) => {
  const showing = findShowing(request, tags);
  const reply = await http({...request, isCopy: showing.length === 0});
  const data = reply.data as {id?: string; items?: {id: string}[]} | null;
  // A prescription has `items` too, so only the lack of an ID marks a list.
  const ids = data?.id ? [data.id] : data?.items?.map(({id}) => id);
  for (const {loggedIds} of showing) {
    ids?.forEach(id => loggedIds.add(id));
  }
  return reply;
};
