import {useCallback} from 'react';
import {useFocusEffect} from '@react-navigation/native';

import {selectOwnLine} from '../../features/api/queue/selectQueue';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {useAppDispatch, useAppSelector} from '../../features/redux/hooks';
import {prepareConsultation} from './prepareConsultation';
import {useOpenEntry} from './useOpenEntry';

/**
 * The first patient who is waiting at the clinic for the signed-in doctor. While calling them is on
 * offer, their consultation is drawn ahead.
 */
export const useNextPatient = ({isOffered = true} = {}) => {
  const dispatch = useAppDispatch();
  const openEntry = useOpenEntry();
  const next = useAppSelector(state => {
    const waiting = selectOwnLine(state)?.waiting ?? [];
    return waiting.find(entry => entry.arrivedAt) ?? waiting.at(0);
  });
  // A patient with no code has no record on the server yet, and one sent back has a visit.
  const patientId = isOffered && next?.patient.code && !next.visitId ? next.patientId : undefined;

  useFocusEffect(
    useCallback(
      () => (patientId ? dispatch(prepareConsultation(patientId)) : undefined),
      [dispatch, patientId],
    ),
  );

  return {
    next,
    open: async () => next && openEntry(next),
    finishAndOpen: async (finished: VisitSubject) => next && openEntry(next, finished),
  };
};
