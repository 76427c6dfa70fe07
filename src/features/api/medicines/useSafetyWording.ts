import {weakMapMemoize} from '@reduxjs/toolkit';

import {isSafetyRule, wordFinding} from '../../../../contract/rules/safety/findings';
import type {Language} from '../../../../contract/schemas/languages';
import type {Warning} from '../../../../contract/schemas/prescriptions';
import {useLanguage} from '../../localisation/useLanguage';

const wordingIn = weakMapMemoize((language: Language) => ({
  /** A rule from a newer server keeps the server's English. */
  finding: ({rule, values, message}: Pick<Warning, 'rule' | 'values' | 'message'>) =>
    isSafetyRule(rule) ? wordFinding(rule, values, language) : message,
}));

/** Warnings and notes in the reader's language. Needs no medicine list. */
export const useSafetyWording = () => wordingIn(useLanguage());
