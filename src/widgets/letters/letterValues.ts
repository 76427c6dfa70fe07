import * as z from 'zod';

import {
  fillLetter,
  LETTER_TEMPLATES,
  type LetterFacts,
  wordChoices,
} from '../../../contract/rules/letters/fillLetter';
import {dateInput} from '../../../contract/schemas/common';
import {LANGUAGES} from '../../../contract/schemas/languages';
import {signLetterInput} from '../../../contract/schemas/letters';
import {typedDirectionsInput} from '../../../contract/schemas/prescriptions';
import {parseNumber} from '../forms/FormNumberField';

const letterValues = z.object({
  template: z.enum(LETTER_TEMPLATES),
  language: z.enum(LANGUAGES),
  from: z.string(),
  days: z.string(),
  referTo: z.string(),
  /** By template and language, so that switching loses nothing. `chosen` is what the fields said then. */
  edits: z.array(z.object({key: z.string(), text: z.string(), chosen: z.string()})),
});

export type LetterValues = z.input<typeof letterValues>;

const NEEDED_FIELDS = {sickLeave: ['from', 'days'], fitness: ['from'], referral: []} as const;

const listFaults = (field: keyof LetterValues, error?: z.ZodError) =>
  error?.issues.map(({message}) => ({code: 'custom' as const, path: [field], message})) ?? [];

/** An edited text goes on following the fields, unless the doctor has reworded their paragraph. */
export const readLetterValues = (values: LetterValues, facts: LetterFacts) => {
  const {template, language, edits} = values;
  const from = dateInput.safeParse(values.from || undefined);
  const days = typedDirectionsInput.shape.days.safeParse(parseNumber(values.days));
  const choices = {
    template,
    language,
    from: from.data,
    days: days.data,
    referTo: values.referTo.trim(),
  };
  const chosen = wordChoices(choices);
  const key = `${template} ${language}`;
  const edit = edits.find(each => each.key === key);
  const followsFields = !edit || (edit.chosen !== '' && edit.text.includes(edit.chosen));
  const edited = followsFields ? edit?.text.replace(edit.chosen, () => chosen) : edit.text;
  const needed = followsFields ? NEEDED_FIELDS[template] : [];
  return {
    text: edited ?? fillLetter(facts, choices),
    followsFields,
    faults: needed.flatMap(field => listFaults(field, {from, days}[field].error)),
    withText: (text: string) => [
      ...edits.filter(each => each !== edit),
      {key, text, chosen: followsFields ? chosen : edit.chosen},
    ],
  };
};

export const letterFormInput = (facts: LetterFacts) =>
  letterValues.transform((values, context) => {
    const {text, faults} = readLetterValues(values, facts);
    const {data = '', error} = signLetterInput.shape.text.safeParse(text);
    [...faults, ...listFaults('edits', error)].forEach(fault => context.addIssue(fault));
    return {kind: values.template === 'referral' ? 'referral' : 'certificate', text: data} as const;
  });
