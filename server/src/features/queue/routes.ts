import type {Feature} from '../../shared/http/route';

export const queueFeature: Feature = {routes: []};
