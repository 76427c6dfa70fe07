import type {Letter} from '../../schemas/letters';
import type {PageContent} from '../paper/pageContent';
import {describeDate, describePatient, inBothLanguages} from '../paper/pageWords';

export const LETTER_TITLES = {
  certificate: {en: 'Medical certificate', hi: 'चिकित्सा प्रमाण पत्र'},
  referral: {en: 'Referral letter', hi: 'रेफ़रल पत्र'},
};

/** A name in Devanagari does not make an English letter a Hindi one. */
const isHindi = (text: string) => (text.match(/[\u0900-\u097f]/g) ?? []).length > text.length / 4;

export const toLetterPage = ({kind, text, date, patient, withdrawal}: Letter): PageContent => ({
  title: LETTER_TITLES[kind].en,
  date,
  patient: describePatient(patient, date),
  blocks: [
    {
      kind: 'title',
      text: inBothLanguages(LETTER_TITLES[kind], isHindi(text) ? 'hi' : 'en').join(' / '),
    },
    {
      kind: 'notice',
      title: 'Withdrawn: this is not valid',
      lines: withdrawal
        ? [`${describeDate(withdrawal.date)}, ${withdrawal.doctorName}`, withdrawal.reason]
        : [],
    },
    {kind: 'text', text},
  ],
  isSigned: !withdrawal,
  watermark: withdrawal ? 'WITHDRAWN' : undefined,
});
