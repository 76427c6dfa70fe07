import type {Feature} from '../../shared/http/route';

export const lobbyFeature: Feature = {routes: []};
