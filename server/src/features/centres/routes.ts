import type {Feature} from '../../shared/http/route';

export const centresFeature: Feature = {routes: []};
