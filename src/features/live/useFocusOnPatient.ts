import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {useServices} from '../redux/hooks';

/** For a screen that shows only this patient and the doctor's own queue. Other news then waits. */
export const useFocusOnPatient = (patientId: string) => {
  const services = useServices();
  useFocusEffect(
    useCallback(() => services.member?.refetcher.focusOn(patientId), [services, patientId]),
  );
};
