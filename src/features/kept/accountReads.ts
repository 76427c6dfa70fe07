import type {KeptReads} from './keep';

export const accountReads: KeptReads = () => [];
