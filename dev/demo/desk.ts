import type {Cast} from './cast';

export const seedDesk = async (_cast: Cast) => {};
