import {patientsApi} from '../api/patients/patientsApi';
import {keep} from './keep';
import type {KeptReads} from './keep';

export const patientReads: KeptReads = ({role}) =>
  role === 'doctor' || role === 'staff' ? [keep(patientsApi.endpoints.patientList, undefined)] : [];
