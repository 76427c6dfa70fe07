import type {Feature} from '../../shared/http/route';

export const clinicsFeature: Feature = {routes: []};
