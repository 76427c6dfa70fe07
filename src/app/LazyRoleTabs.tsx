import type {ComponentType} from 'react';

import type {TabEntry} from './screenEntry';

type RoleTabsProps = {tabs: TabEntry[]};

let Loaded: ComponentType<RoleTabsProps> | undefined;

/** A visitor needs no tabs. A member's session waits for this before it opens. */
export const loadRoleTabs = async () => {
  Loaded = (await import('./RoleTabs')).RoleTabs;
};

export const LazyRoleTabs = (props: RoleTabsProps) => Loaded && <Loaded {...props} />;
