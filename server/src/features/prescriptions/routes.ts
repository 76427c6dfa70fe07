import type {Feature} from '../../shared/http/route';

export const prescriptionsFeature: Feature = {routes: []};
