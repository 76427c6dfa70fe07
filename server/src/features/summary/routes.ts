import type {Feature} from '../../shared/http/route';

export const summaryFeature: Feature = {routes: []};
