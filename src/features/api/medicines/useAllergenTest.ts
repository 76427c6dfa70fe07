import {useMemo} from 'react';

import {createAllergenTest} from '../../../../contract/rules/safety/matchAllergy';
import {useSafetyKnowledge} from './medicinesApi';

/** Returns a test that gives the recorded allergy, if any, that would block a medicine. */
export const useAllergenTest = (
  allergies: readonly string[] | undefined,
): ReturnType<typeof createAllergenTest> => {
  const knowledge = useSafetyKnowledge();
  return useMemo(
    () =>
      knowledge && allergies?.length ? createAllergenTest(allergies, knowledge) : () => undefined,
    [allergies, knowledge],
  );
};
