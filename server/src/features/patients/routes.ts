import type {Feature} from '../../shared/http/route';

export const patientsFeature: Feature = {routes: []};
