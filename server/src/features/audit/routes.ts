import type {Feature} from '../../shared/http/route';

export const auditFeature: Feature = {routes: []};
