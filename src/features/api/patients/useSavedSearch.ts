import {useMemo} from 'react';

import type {Searchable} from '../../../../contract/rules/patients/searchKeys';
import {searchPatients} from '../../../../contract/rules/patients/searchPatients';
import type {ListSource} from '../../../shared/ui/lists/listSource';

type Named = {patient: Omit<Searchable, 'formerCodes'>; signedName?: string};

const searchRows = <Row extends Named>(rows: readonly Row[], q: string) => {
  const patients = rows.flatMap(row =>
    [row.patient.name, row.signedName].flatMap(name =>
      name ? {...row.patient, name, formerCodes: [], row} : [],
    ),
  );
  const matched = new Set(searchPatients(patients, q, patients.length).map(({row}) => row));
  return rows.filter(row => matched.has(row));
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
