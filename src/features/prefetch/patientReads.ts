import {isOnTeam} from '../../../contract/rules/isOnTeam';
import {patientsApi} from '../api/patients/patientsApi';
import {keep} from './offlineRead';
import type {KeptReads} from './offlineRead';

export const patientReads: KeptReads = ({role}) =>
  isOnTeam(role) ? [keep(patientsApi.endpoints.patientList, undefined)] : [];
