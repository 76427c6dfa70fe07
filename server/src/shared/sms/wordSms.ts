import type {Language} from '../../../../contract/schemas/languages';
import {SMS_TEMPLATES} from './smsTemplates';

type Placeholders<Wording> = Wording extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

export type SmsTemplate = keyof typeof SMS_TEMPLATES;
export type SmsValues<Template extends SmsTemplate> = Record<
  Placeholders<(typeof SMS_TEMPLATES)[Template][Language]>,
  string | number
>;
export type SmsWording = {
  text: string;
  template: SmsTemplate;
  language: Language;
  /** In the order that they stand in this language's wording, for gateways that go by position. */
  values: Record<string, string>;
};

const DATE_STYLE = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
} as const;
const DATE_FORMATS = {
  en: new Intl.DateTimeFormat('en-GB', DATE_STYLE),
  hi: new Intl.DateTimeFormat('hi', DATE_STYLE),
};

/** `date` is `YYYY-MM-DD`. */
export const formatSmsDate = (date: string, language: Language) =>
  DATE_FORMATS[language].format(Date.parse(date));

export const wordSms = <Template extends SmsTemplate>(
  template: Template,
  language: Language,
  given: SmsValues<Template>,
): SmsWording => {
  const values: Record<string, string> = {};
  const text = SMS_TEMPLATES[template][language].replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = String(given[name as keyof typeof given]).replace(/\s+/g, ' ');
    values[name] = value;
    return value;
  });
  return {text, template, language, values};
};
