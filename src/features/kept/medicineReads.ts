import type {KeptReads} from './keep';

export const medicineReads: KeptReads = () => [];
