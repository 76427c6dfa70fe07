import type {Feature} from '../../shared/http/route';

export const medicinesFeature: Feature = {routes: []};
