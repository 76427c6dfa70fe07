import type {Feature} from '../../shared/http/route';

export const groupsFeature: Feature = {routes: []};
