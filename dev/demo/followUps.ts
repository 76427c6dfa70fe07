import type {Cast} from './cast';

export const seedFollowUps = async (_cast: Cast) => {};
