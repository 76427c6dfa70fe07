import {COMMON_TESTS} from '../../../contract/rules/commonTests';
import type {CentreType} from '../../../contract/schemas/centres';

const EVERY_TEST = Object.values(COMMON_TESTS).flat();

/** With no type of centre, lab tests are offered, and typing finds those of every type. */
export const offerTests = (tests: readonly string[], text: string, type?: CentreType) => {
  const typed = text.trim();
  const common = !type && typed ? EVERY_TEST : COMMON_TESTS[type ?? 'lab'];
  const typedTest = common.find(test => test.toLowerCase() === typed.toLowerCase()) ?? typed;
  const chosen = [...new Set([...tests, typedTest])].filter(Boolean);
  return {
    /** With what is typed and not yet added. */
    chosen,
    /** Typing filters the common tests, but chosen ones stay listed. */
    offered: [
      ...chosen.filter(test => !common.includes(test)),
      ...common.filter(
        test => tests.includes(test) || test.toLowerCase().includes(typed.toLowerCase()),
      ),
    ],
  };
};

export const toggleTest = (tests: readonly string[], test: string) =>
  tests.includes(test) ? tests.filter(other => other !== test) : [...tests, test];
