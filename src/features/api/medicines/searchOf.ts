import {weakMapMemoize} from '@reduxjs/toolkit';

import {createMedicineSearch} from '../../../../contract/rules/medicines/searchMedicines';
import type {Medicine} from '../../../../contract/schemas/medicines';

/** One search for each list, over its medicines that are still in use. */
export const searchOf = weakMapMemoize((items: readonly Medicine[]) =>
  createMedicineSearch(items.filter(({isRetired}) => !isRetired)),
);
