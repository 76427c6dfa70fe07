import type {Cast} from './cast';

export const seedConsult = async (_cast: Cast) => {};
