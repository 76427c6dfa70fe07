import {useCallback} from 'react';

import {useMedicines} from './useMedicines';

/** Looks a medicine up on the device, with no request. Retired ones are found too. */
export const useFindMedicine = () => {
  const {list, overlay} = useMedicines();
  return useCallback((id: string) => overlay.get(id) ?? list?.byId.get(id), [list, overlay]);
};
