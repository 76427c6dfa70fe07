import {isOnTeam} from '../../../contract/rules/isOnTeam';
import {queueApi} from '../api/queue/queueApi';
import {keep} from './keep';
import type {KeptReads} from './keep';

export const queueReads: KeptReads = ({role}) =>
  isOnTeam(role) ? [keep(queueApi.endpoints.queue, undefined)] : [];
