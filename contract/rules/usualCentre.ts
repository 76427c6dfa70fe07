import type {Centre} from '../schemas/centres';
import {COMMON_TESTS} from './commonTests';
import {isSameText} from './visits/textList';

/**
 * Where a drafted test goes unless the doctor chooses. Null is any lab: for a doctor whose last order
 * was for any lab (`lastId` null), and for a test that no joined centre is known to do.
 */
export const usualCentre = (test: string, centres: readonly Centre[], lastId?: string | null) => {
  const able = centres.filter(
    ({type, hasNoUsers}) =>
      !hasNoUsers && COMMON_TESTS[type].some(known => isSameText(known, test)),
  );
  return lastId === null ? null : (able.find(({id}) => id === lastId) ?? able[0] ?? null);
};
