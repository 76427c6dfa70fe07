import type {Feature} from '../../shared/http/route';

export const followUpsFeature: Feature = {routes: []};
