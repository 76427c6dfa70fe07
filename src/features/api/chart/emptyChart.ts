import type {PatientChart} from '../../../../contract/schemas/chart';

export const EMPTY_CHART: Omit<PatientChart, 'id'> = {
  conditions: [],
  medicineHistory: {summary: null, prescriptions: [], fromElsewhere: [], stops: []},
  medicines: [],
  labValues: [],
  orderedTests: [],
  reportedTests: [],
};
