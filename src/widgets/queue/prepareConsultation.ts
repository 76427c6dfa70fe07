import {prepareVisit} from '../../features/api/visits/startingVisits';
import {newVisitWrite} from '../../features/api/visits/useStartVisit';
import {rootNavigation} from '../../features/navigation/rootNavigation';
import type {AppThunk} from '../../features/redux/storeTypes';
import {readRecord} from './readRecord';

/** Lets the prescription or the screen that came just before go first. */
const DELAY_MS = 300;

/** Draws a waiting patient's consultation out of sight. Returns a function that cancels. */
export const prepareConsultation =
  (patientId: string): AppThunk<() => void> =>
  (dispatch, getState) => {
    let isCancelled = false;
    const timer = setTimeout(async () => {
      await dispatch(readRecord(patientId));
      if (!isCancelled) {
        // It may outlive the session, so it holds no name.
        const {id} = prepareVisit(newVisitWrite(getState(), patientId, '').input);
        rootNavigation.preload('Consultation', {visitId: id, patientId});
      }
    }, DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  };
