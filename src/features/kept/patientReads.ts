import {isOnTeam} from '../../../contract/rules/isOnTeam';
import {patientsApi} from '../api/patients/patientsApi';
import {keep} from './keep';
import type {KeptReads} from './keep';

export const patientReads: KeptReads = ({role}) =>
  isOnTeam(role) ? [keep(patientsApi.endpoints.patientList, undefined)] : [];
