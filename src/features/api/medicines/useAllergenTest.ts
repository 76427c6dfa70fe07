import {useMemo} from 'react';

import {createAllergenTest} from '../../../../contract/rules/safety/matchAllergy';
import {useAppSelector} from '../../redux/hooks';
import {selectSafetyKnowledge} from './medicinesApi';

/** Returns a test that gives the recorded allergy, if any, that would block a medicine. */
export const useAllergenTest = (
  allergies: readonly string[] | undefined,
): ReturnType<typeof createAllergenTest> => {
  const knowledge = useAppSelector(selectSafetyKnowledge);
  return useMemo(
    () =>
      knowledge && allergies?.length ? createAllergenTest(allergies, knowledge) : () => undefined,
    [allergies, knowledge],
  );
};
