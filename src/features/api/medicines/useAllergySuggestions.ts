import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';

import {createAllergySuggester} from '../../../../contract/rules/safety/resolveAllergy';
import {useSafetyKnowledge} from './medicinesApi';

const suggesterOf = weakMapMemoize(createAllergySuggester);

/** Classes, ingredients and brands for a partly typed allergy; the commonest before any typing. */
export const useAllergySuggestions = (typed: string) => {
  const knowledge = useSafetyKnowledge();
  return useMemo(() => (knowledge ? suggesterOf(knowledge)(typed) : []), [knowledge, typed]);
};
