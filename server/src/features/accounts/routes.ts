import type {Feature} from '../../shared/http/route';

export const accountsFeature: Feature = {routes: []};
