import {headingRule, recognise} from '../spreadsheet/headings';
import type {RulesFor} from '../spreadsheet/readTable';

const USUAL = '(?:default|usual)?';
const IN_UNIT = '(?:in)?(?:mg|mcg|iu|ml)';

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
  headingRule('strength', `(?:strength|potency|concentration)(?:units?|${IN_UNIT})?`),
  headingRule('formulations', 'formulations|formsandstrengths'),
  headingRule('defaultDose', `${USUAL}(?:dose|dosage)(?:${IN_UNIT})?|ख़?ुराक`),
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

/** Beside the strength it may hold "mcg". Anywhere else it is the unit of sale. */
const UNIT = headingRule('strength', 'units?|uom');

export const isUnitHeading = (heading: string) => recognise([UNIT], [heading])[0] === 'strength';

const hasUnitAfterStrength = (headings: string[]) =>
  recognise(RULES, headings).some(
    (field, at) => field === 'strength' && isUnitHeading(headings[at + 1] ?? ''),
  );

export const medicineHeadings: RulesFor = headings => [
  ...(recognise(EXPORTED, headings).includes('goneMark') ? EXPORTED : []),
  ...RULES,
  ...(hasUnitAfterStrength(headings) ? [UNIT] : []),
];
