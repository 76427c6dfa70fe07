import type {Cast} from './cast';

export const seedCentres = async (_cast: Cast) => {};
