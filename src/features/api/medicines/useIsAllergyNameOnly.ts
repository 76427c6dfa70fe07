import {useCallback} from 'react';

import {resolveAllergy} from '../../../../contract/rules/safety/resolveAllergy';
import {useSafetyKnowledge} from './medicinesApi';

/** Returns a test for an allergy that can only be matched against medicines' names. */
export const useIsAllergyNameOnly = () => {
  const knowledge = useSafetyKnowledge();
  return useCallback(
    (allergy: string) => knowledge !== undefined && resolveAllergy(allergy, knowledge).isNameOnly,
    [knowledge],
  );
};
