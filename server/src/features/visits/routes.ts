import type {Feature} from '../../shared/http/route';

export const visitsFeature: Feature = {routes: []};
