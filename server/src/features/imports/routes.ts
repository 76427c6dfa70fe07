import type {Feature} from '../../shared/http/route';

export const importsFeature: Feature = {routes: []};
