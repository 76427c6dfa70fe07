import {chartApi} from '../../features/api/chart/chartApi';
import {labValuesApi} from '../../features/api/labValues/labValuesApi';
import {prescriptionsApi} from '../../features/api/prescriptions/prescriptionsApi';
import {reportsApi} from '../../features/api/reports/reportsApi';
import {visitsApi} from '../../features/api/visits/visitsApi';
import {vitalsApi} from '../../features/api/vitals/vitalsApi';
import {type Read, readSaved} from '../../features/cache/readSaved';
import {pause} from '../../features/clock/pause';
import type {AppThunk} from '../../features/redux/storeTypes';

/** All that a consultation's first frame shows. */
const RECORD_READS: Read<{patientId: string}, unknown>[] = [
  chartApi.endpoints.chart,
  prescriptionsApi.endpoints.prescriptions,
  visitsApi.endpoints.patientVisits,
  vitalsApi.endpoints.vitals,
  labValuesApi.endpoints.labValues,
  reportsApi.endpoints.reports,
];

/** Just longer than the server gets before a saved copy is used. */
const MAX_WAIT_MS = 80;

/** Loads a patient's record, so that their screen is drawn once and not again for each part. */
export const readRecord =
  (patientId: string): AppThunk<Promise<unknown>> =>
  dispatch => {
    const readings = RECORD_READS.map(read => dispatch(readSaved(read, {patientId})));
    return Promise.race([Promise.all(readings), pause(MAX_WAIT_MS)]);
  };
