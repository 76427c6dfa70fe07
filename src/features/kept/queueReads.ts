import {queueApi} from '../api/queue/queueApi';
import {keep} from './keep';
import type {KeptReads} from './keep';

export const queueReads: KeptReads = ({role}) =>
  role === 'doctor' || role === 'staff' ? [keep(queueApi.endpoints.queue, undefined)] : [];
