import {useMemo} from 'react';

import {
  hasTerms,
  type Searchable,
  searchKeysOf,
  searchTermsOf,
} from '../../../../contract/rules/patients/searchKeys';
import type {ListSource} from '../../../shared/ui/lists/listSource';

type Named = {patient: Omit<Searchable, 'formerCodes'>; signedName?: string};

const searchRows = <Row extends Named>(rows: readonly Row[], q: string) => {
  const terms = searchTermsOf(q);
  const isMatch = ({patient, signedName = patient.name}: Row) =>
    [patient.name, signedName].some(name =>
      hasTerms(searchKeysOf({...patient, name, formerCodes: []}), terms),
    );
  return terms.length > 0 ? rows.filter(isMatch) : [];
};

/** The server's matches for `q` or, until it answers, those among the rows that the device has. */
export const useSavedSearch = <Row extends Named>(
  q: string | undefined,
  found: ListSource<Row>,
  {items: saved}: ListSource<Row>,
) =>
  useMemo(() => {
    const items = q && saved && !found.items ? searchRows(saved, q) : undefined;
    return items && (items.length > 0 || found.isOffline) ? {...found, items} : found;
  }, [q, found, saved]);
