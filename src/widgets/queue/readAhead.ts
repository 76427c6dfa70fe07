import {chartApi} from '../../features/api/chart/chartApi';
import {labValuesApi} from '../../features/api/labValues/labValuesApi';
import {prescriptionsApi} from '../../features/api/prescriptions/prescriptionsApi';
import {reportsApi} from '../../features/api/reports/reportsApi';
import {visitsApi} from '../../features/api/visits/visitsApi';
import {vitalsApi} from '../../features/api/vitals/vitalsApi';
import {readSaved} from '../../features/cache/readSaved';
import {pause} from '../../features/clock/pause';
import type {AppThunk} from '../../features/redux/storeTypes';

/** Keeps in memory all that a consultation's first frame shows, until the result is called. */
export const holdRecord =
  (patientId: string): AppThunk<() => void> =>
  dispatch => {
    const reads = [
      dispatch(chartApi.endpoints.chart.initiate({patientId})),
      dispatch(prescriptionsApi.endpoints.prescriptions.initiate({patientId})),
      dispatch(visitsApi.endpoints.patientVisits.initiate({patientId})),
      dispatch(vitalsApi.endpoints.vitals.initiate({patientId})),
      dispatch(labValuesApi.endpoints.labValues.initiate({patientId})),
      dispatch(reportsApi.endpoints.reports.initiate({patientId})),
    ];
    return () => reads.forEach(read => read.unsubscribe());
  };

/** For someone called out of turn. It waits for these two only if their saved copies are in memory. */
export const readChart =
  (patientId: string): AppThunk<Promise<unknown>> =>
  dispatch => {
    const reads = [
      dispatch(readSaved(chartApi.endpoints.chart, {patientId})),
      dispatch(readSaved(prescriptionsApi.endpoints.prescriptions, {patientId})),
    ];
    return Promise.race([Promise.all(reads), pause()]);
  };
