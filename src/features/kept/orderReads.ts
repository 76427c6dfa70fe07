import type {KeptReads} from './keep';

export const orderReads: KeptReads = () => [];
