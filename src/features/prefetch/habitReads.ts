import {groupsApi} from '../api/groups/groupsApi';
import {keep, type KeptReads} from './offlineRead';

export const habitReads: KeptReads = ({role}) =>
  role === 'doctor' ? [keep(groupsApi.endpoints.habits, undefined)] : [];
