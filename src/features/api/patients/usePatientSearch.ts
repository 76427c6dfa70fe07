import {useMemo, useState} from 'react';

import {PATIENTS_ON_DEVICE} from '../../../../contract/pageLimits';
import {searchPatients} from '../../../../contract/rules/patients/searchPatients';
import type {ListSource} from '../../../shared/ui/lists/listSource';
import {SEARCH_LIMIT} from './patientsApi';
import type {ShownPatient} from './selectPatients';
import {useKnownPatients} from './useKnownPatients';

type PatientSearch = ListSource<ShownPatient> & {
  /** The last of `items`: those whose names are only like the one typed. */
  similar: ShownPatient[];
};

/** Matches on the device at once, joined by the server's. With no text, the most recent patients. */
export const usePatientSearch = (text: string): PatientSearch => {
  const query = text.trim();
  const {list, addOtherMatches, isSearchingServer, hasAnswer} = useKnownPatients(query);
  const [longer, setLonger] = useState({query, limit: SEARCH_LIMIT});
  const limit = longer.query === query ? longer.limit : SEARCH_LIMIT;
  const onDevice = list.data?.items;

  const recent = useMemo(
    () =>
      (onDevice ?? [])
        .filter(patient => !patient.mergedIntoId)
        .sort((first, second) => second.revision - first.revision),
    [onDevice],
  );

  const {found, similar} = useMemo(() => {
    if (!query) {
      return {found: addOtherMatches(recent.slice(0, limit)), similar: []};
    }
    const own = searchPatients(onDevice ?? [], query, limit);
    const all = searchPatients(addOtherMatches([...own.exact, ...own.similar]), query, limit);
    return {found: [...all.exact, ...all.similar], similar: all.similar};
  }, [query, onDevice, recent, limit, addOtherMatches]);

  // "Nobody found" is said only once it is known, or the desk would register someone twice.
  const isWholeClinic = onDevice !== undefined && onDevice.length < PATIENTS_ON_DEVICE;
  const isKnown =
    found.length > 0 || isWholeClinic || (!isSearchingServer && (hasAnswer || !!onDevice));

  return {
    ...list,
    similar,
    items: isKnown ? found : undefined,
    isLoading: !isKnown && (list.isLoading || isSearchingServer),
    loadMore:
      found.length < limit ? undefined : () => setLonger({query, limit: limit + SEARCH_LIMIT}),
  };
};
