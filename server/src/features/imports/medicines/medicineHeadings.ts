import {headingRule, recognise} from '../sheet/headings';
import type {RulesFor} from '../sheet/readTable';

const USUAL = '(?:default|usual)?';

const RULES = [
  headingRule('name', '(?:brand|trade)name'),
  headingRule(
    'name',
    '(?:medicines?|medication|drugs?|product|item)(?:name|description)?|name(?:of(?:the)?(?:medicine|drug))?|दवा(?:कानाम)?|नाम',
  ),
  headingRule('name', 'brand'),
  headingRule(
    'composition',
    '(?:salt)?composition|(?:generic|salt|molecule)s?(?:name)?|(?:active)?ingredients?|contents?|conceptdrug|inn',
  ),
  headingRule('form', '(?:concept)?(?:dosage|dose|drug)?form|formulation|preparation'),
  headingRule('form', '(?:medicine|drug)?type'),
  headingRule('strength', 'strength(?:units?)?|potency|concentration'),
  headingRule('formulations', 'formulations|formsandstrengths'),
  headingRule('defaultDose', `${USUAL}(?:dose|dosage)|ख़?ुराक`),
  headingRule('defaultFrequency', `${USUAL}(?:frequency|freq)`),
  headingRule('defaultDays', `${USUAL}(?:days|duration(?:in)?(?:days)?)|noofdays`),
  headingRule('defaultInstructions', `${USUAL}(?:instructions?|directions?)`),
  headingRule('status', 'status'),
  headingRule(
    'goneMark',
    '(?:is)?(?:retired?|removed|deleted|discontinued|void(?:ed)?)|voidretire',
  ),
  headingRule('activeMark', '(?:is)?active|inuse'),
];

const EXPORTED = [headingRule('id', 'id'), headingRule('goneMark', 'isretired')];

export const medicineHeadings: RulesFor = headings =>
  recognise(EXPORTED, headings).includes('goneMark') ? [...EXPORTED, ...RULES] : RULES;
