import {followUpsApi} from '../api/followUps/followUpsApi';
import {keep, type KeptReads} from './offlineRead';

const {followUps} = followUpsApi.endpoints;

export const waitReads: KeptReads = ({role}) =>
  role === 'staff' ? [keep(followUps, {view: 'upcoming'}), keep(followUps, {view: 'overdue'})] : [];
