import {centresApi} from '../api/centres/centresApi';
import {keep, type KeptReads} from './offlineRead';

export const orderReads: KeptReads = ({role}) =>
  role === 'doctor' || role === 'centre' ? [keep(centresApi.endpoints.centres, undefined)] : [];
