import type {Feature} from '../../shared/http/route';

export const reportsFeature: Feature = {routes: []};
