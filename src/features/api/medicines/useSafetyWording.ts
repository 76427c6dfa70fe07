import {weakMapMemoize} from '@reduxjs/toolkit';

import {
  describeFrequency,
  describeInstructions,
} from '../../../../contract/rules/medicines/describeDirections';
import {
  describeDose,
  describeQuantity,
  type Quantity,
} from '../../../../contract/rules/medicines/totalQuantity';
import {isSafetyRule, wordFinding} from '../../../../contract/rules/safety/findings';
import type {Language} from '../../../../contract/schemas/languages';
import type {Warning} from '../../../../contract/schemas/prescriptions';
import {useLanguage} from '../../localisation/useLanguage';

const wordingIn = weakMapMemoize((language: Language) => ({
  /** A rule from a newer server keeps the server's English. */
  finding: ({rule, values, message}: Pick<Warning, 'rule' | 'values' | 'message'>) =>
    isSafetyRule(rule) ? wordFinding(rule, values, language) : message,
  dose: (text: string) => describeDose(text, language),
  frequency: (text: string) => describeFrequency(text, language),
  instructions: (text: string) => describeInstructions(text, language),
  quantity: (quantity: Quantity) => describeQuantity(quantity, language),
}));

/** Warnings, notes and directions in the reader's language. Needs no medicine list. */
export const useSafetyWording = () => wordingIn(useLanguage());
