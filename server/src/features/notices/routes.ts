import type {Feature} from '../../shared/http/route';

export const noticesFeature: Feature = {routes: []};
