import type {KeptReads} from './keep';

export const queueReads: KeptReads = () => [];
