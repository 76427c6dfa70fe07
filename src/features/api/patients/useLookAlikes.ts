import {useMemo} from 'react';

import {findLookAlikes, type TypedPatient} from '../../../../contract/rules/patients/lookAlikes';
import {nameWords} from '../../../../contract/rules/patients/searchKeys';
import {searchPatients} from '../../../../contract/rules/patients/searchPatients';
import {useKnownPatients} from './useKnownPatients';

const MAX_NAMESAKES = 300;

/** The records that someone being registered may already have. */
export const useLookAlikes = ({name, phone, dob, dobIsEstimate}: TypedPatient) => {
  const {list, addOtherMatches} = useKnownPatients(phone || name.trim());
  const onDevice = list.data?.items;

  return useMemo(() => {
    // Comparing spellings is slow, so only those who share something are compared.
    const beginnings = nameWords(name).map(word => word.slice(0, 2));
    const candidates = [
      ...(onDevice ?? []).filter(known => (phone && known.phone === phone) || known.dob === dob),
      ...searchPatients(onDevice ?? [], beginnings.join(' '), MAX_NAMESAKES),
      ...searchPatients(onDevice ?? [], name, MAX_NAMESAKES),
    ];
    return findLookAlikes(addOtherMatches(candidates), {name, phone, dob, dobIsEstimate});
  }, [name, phone, dob, dobIsEstimate, onDevice, addOtherMatches]);
};
