import type {Rolldown} from 'vite';

const VISITOR = /(Start|SignIn)Screen/;
/** Each may use the chunks before it. */
const SIGNED_IN = {
  member: /openMember|\/RoleTabs/,
  queue: /QueueScreen/,
  waitlist: /WaitlistScreen/,
};
/** The other screens are all fetched soon after, so they go by folder. A patient's first stands alone. */
const SCREEN_FOLDER = /\/src\/screens\/(?:patient\/(?=Wait))?(\w+)/;

/** What sign-in shares with the others gets chunks of its own, so that neither loads the other's code. */
const nameChunk = (moduleId: string, context: Rolldown.ChunkingContext) => {
  const users = new Set([moduleId]);
  for (const id of users) {
    context.getModuleInfo(id)?.importers.forEach(importer => users.add(importer));
  }
  const isUsedBy = (entry: RegExp) => [...users].some(id => entry.test(id));
  const [signedIn] = Object.entries(SIGNED_IN).find(([, entry]) => isUsedBy(entry)) ?? [];
  const first = [isUsedBy(VISITOR) && 'visitor', signedIn].filter(Boolean);
  const folders = new Set([...users].flatMap(id => SCREEN_FOLDER.exec(id)?.[1] ?? []));
  return first.join('-') || [...folders].sort().join('-') || null;
};

/** With automatic splitting, a first screen needs about fifty files. */
export const FIRST_DOWNLOADS = [
  {name: 'start', tags: ['$initial' as const]},
  {name: nameChunk, includeDependenciesRecursively: false},
];
