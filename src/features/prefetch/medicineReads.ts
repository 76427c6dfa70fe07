import {isOnTeam} from '../../../contract/rules/isOnTeam';
import {medicinesApi} from '../api/medicines/medicinesApi';
import {keep} from './offlineRead';
import type {KeptReads} from './offlineRead';

const {medicineList, safetyKnowledge} = medicinesApi.endpoints;

/** The desk needs the knowledge too, for allergy suggestions. */
export const medicineReads: KeptReads = ({role}) => [
  ...(isOnTeam(role) ? [keep(safetyKnowledge, undefined)] : []),
  ...(role === 'doctor' ? [keep(medicineList, undefined)] : []),
];
