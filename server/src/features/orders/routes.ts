import type {Feature} from '../../shared/http/route';

export const ordersFeature: Feature = {routes: []};
