import type {Feature} from '../../shared/http/route';

export const mergesFeature: Feature = {routes: []};
