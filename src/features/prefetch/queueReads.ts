import {isOnTeam} from '../../../contract/rules/isOnTeam';
import {queueApi} from '../api/queue/queueApi';
import {keep} from './offlineRead';
import type {KeptReads} from './offlineRead';

export const queueReads: KeptReads = ({role}) =>
  isOnTeam(role) ? [keep(queueApi.endpoints.queue, undefined)] : [];
