import {lazyPart} from '../shared/ui/lazyPart';

/** A visitor needs no tabs. A member's session waits for them before it opens. */
export const LazyRoleTabs = lazyPart(() => import('./RoleTabs').then(m => m.RoleTabs));
