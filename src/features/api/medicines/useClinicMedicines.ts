import {useMemo} from 'react';

import type {Medicine} from '../../../../contract/schemas/medicines';
import type {ListSource} from '../../../shared/ui/lists/listSource';
import {useAppSelector} from '../../redux/hooks';
import {useRecordSource} from '../../cache/useSource';
import {useMedicineListQuery} from './medicinesApi';
import {selectAllMedicines} from './selectMedicines';

const {compare} = new Intl.Collator('en', {numeric: true});

/** The clinic's own medicines by name, with the retired ones last. */
export const useClinicMedicines = (): ListSource<Medicine> => {
  const source = useRecordSource(useMedicineListQuery());
  const all = useAppSelector(selectAllMedicines);
  const items = useMemo(
    () =>
      all
        ?.filter(medicine => medicine.source === 'clinic')
        .sort((a, b) => Number(a.isRetired) - Number(b.isRetired) || compare(a.name, b.name)),
    [all],
  );
  return useMemo(() => ({...source, items}), [source, items]);
};
