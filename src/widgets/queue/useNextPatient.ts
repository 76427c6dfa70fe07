import {useEffect} from 'react';

import {selectOwnLine} from '../../features/api/queue/selectQueue';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppDispatch, useAppSelector} from '../../features/redux/hooks';
import {holdRecord} from './readAhead';
import {useOpenEntry} from './useOpenEntry';

/** Lets the prescription or the screen that came just before go first. */
const READ_AHEAD_AFTER_MS = 300;

/**
 * The first patient who is waiting at the clinic for the signed-in doctor. While calling them is on
 * offer, their record is read ahead.
 */
export const useNextPatient = ({isOffered = true} = {}) => {
  const dispatch = useAppDispatch();
  const openEntry = useOpenEntry();
  const next = useAppSelector(state => {
    const waiting = selectOwnLine(state)?.waiting ?? [];
    return waiting.find(entry => entry.arrivedAt) ?? waiting.at(0);
  });
  // A patient with no code has no record on the server yet.
  const patientId = isOffered && next?.patient.code ? next.patientId : undefined;

  useEffect(() => {
    if (!patientId) {
      return;
    }
    let release = () => {};
    const timer = setTimeout(() => {
      release = dispatch(holdRecord(patientId));
    }, READ_AHEAD_AFTER_MS);
    return () => {
      clearTimeout(timer);
      release();
    };
  }, [dispatch, patientId]);

  return {
    next,
    open: async () => next && openEntry(next),
    finishAndOpen: async (finished: VisitSubject) => next && openEntry(next, finished),
  };
};
