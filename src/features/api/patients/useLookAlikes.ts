import {useMemo} from 'react';

import {findLookAlikeCandidates} from '../../../../contract/rules/patients/lookAlikeCandidates';
import {findLookAlikes, type TypedPatient} from '../../../../contract/rules/patients/lookAlikes';
import {useToday} from '../../clock/useClock';
import {useKnownPatients} from './useKnownPatients';

/** The records that someone being registered may already have. */
export const useLookAlikes = ({name, phone, dob, dobIsEstimate, sex}: TypedPatient) => {
  const today = useToday();
  // The server adds those who are not on the device.
  const {list, addOtherMatches: addByName} = useKnownPatients(name.trim());
  const {addOtherMatches: addByPhone} = useKnownPatients(phone ?? '');
  const onDevice = list.data?.items;

  return useMemo(() => {
    const typed = {name, phone, dob, dobIsEstimate, sex};
    const candidates = addByPhone(addByName(findLookAlikeCandidates(onDevice ?? [], typed)));
    return findLookAlikes(candidates, typed, today);
  }, [name, phone, dob, dobIsEstimate, sex, today, onDevice, addByName, addByPhone]);
};
