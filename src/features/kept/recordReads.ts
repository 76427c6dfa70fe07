import type {KeptReads} from './keep';

export const recordReads: KeptReads = () => [];
