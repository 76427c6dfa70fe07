import type {Language} from '../../schemas/languages';
import type {Warning} from '../../schemas/prescriptions';
import type {Severity} from '../../schemas/safetyKnowledge';
import MESSAGES from './messages.json';

export type SafetyRule = keyof typeof MESSAGES;
type Values = Record<string, string | number>;

export type Finding = {
  severity: Severity;
  kind: Warning['kind'];
  rule: SafetyRule;
  /** The draft's items that it concerns. */
  medicineIds: string[];
  values: Values;
  /** Everything that the doctor is confirming. If any of it changes, the question is a new one. */
  facts: (string | number)[];
  /** The draft already does what it calls for, so it is not shown. */
  isAnswered?: boolean;
};

/** What one rule found, before it is tied to an item. */
export type Breach = Pick<Finding, 'severity' | 'rule' | 'values'>;

export type SafetyWarning = Warning & {rule: SafetyRule};

export type SafetyNote = Pick<SafetyWarning, 'key' | 'kind' | 'rule' | 'values' | 'message'> & {
  medicineId: string;
  /** It would block, had this doctor not confirmed it for this patient on the same facts. */
  isConfirmedBefore?: boolean;
};

/** The first that blocks, or else the first note. */
export const worstOf = <Found extends {severity: Severity}>(found: (Found | undefined)[]) =>
  found.find(each => each?.severity === 'block') ?? found.find(Boolean);

export const isSafetyRule = (rule: string): rule is SafetyRule =>
  Object.keys(MESSAGES).includes(rule);

export const wordFinding = (rule: SafetyRule, values: Values, language: Language) =>
  MESSAGES[rule][language].replace(/\{\{(\w+)\}\}/g, (_, name: string) => `${values[name] ?? ''}`);
