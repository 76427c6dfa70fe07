import type {KeptReads} from './keep';

export const waitReads: KeptReads = () => [];
