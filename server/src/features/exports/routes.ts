import type {Feature} from '../../shared/http/route';

export const exportsFeature: Feature = {routes: []};
