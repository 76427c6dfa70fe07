import {foldMedicineText, LETTERS} from '../medicines/spelling';

const ROMAN = ['i', 'ii', 'iii', 'iv', 'v'];
/** Of a span such as "3-4", the later stage is taken. */
const STAGE = '(?:[1-4] ?(?:[-/]|to) ?)?(iii|ii|iv|i|v|[1-5])(?: ?([ab])|d)?(?: ?a[1-3])?';
const NAMED_STAGE = new RegExp(
  `\\b(?:(?:stage|stg|st|grade|gr|class|nyha|g)[ :-]*)+${STAGE}\\b`,
  'g',
);
const BARE_STAGE = new RegExp(`\\b(ckd|crf|(?:kidney|renal) disease)[ :(-]*${STAGE}\\b`, 'g');
const LONG_UNIT = '(?:years?|yrs?|y|months?|mths?|mo|साल|वर्ष|महीने|saal)';
const SHORT_UNIT = '(?:weeks?|wks?|w|days?|hours?|hrs?|दिन|हफ्ते|din)';
const COUNT = '\\d{1,3}(?:\\.\\d+)?[ -]?';
const LONG_AGO = new RegExp(
  `(?:${COUNT}|\\b)${LONG_UNIT} (?:ago|back|पहले|pehle)|(?<!since |from |[\\d/.-])\\b(?:19|20)\\d\\d\\b`,
  'g',
);
const DURATION = new RegExp(`${COUNT}(?:(${SHORT_UNIT})|${LONG_UNIT})(?![a-z])(?:[ -]old)?`, 'g');
const DATE = /\b(?:lmp|edd)\b[ :=-]*(?:on )?[\da-z]+[ /.-]+[\da-z]+(?:[ ,/.-]+\d{2,4}\b)?/g;
/** "Ht 165" is a height, and "HT 165/100" is hypertension. */
const HEIGHT = /\bht[ :=-]*1\d\d(?!\d| ?\/)(?: ?cms?)?/g;
const LONE_MG = /^mg(?= ?(?:$|[,;(]|on ))/;
const TOKEN = new RegExp(`[${LETTERS}\\d]+|[,;/]`, 'g');
const EGFR_STAGES = Object.entries({stage5: 15, stage4: 30, stage3b: 45, stage3a: 60});

const toStage = (figure: string, letter = '') =>
  ` stage${ROMAN.indexOf(figure) + 1 || figure}${letter} `;

const stageOfEgfr = (egfr: number) =>
  EGFR_STAGES.find(([, under]) => egfr < under)?.[0] ?? 'stage2';

/** G3P1A1 counts one pregnancy more than have ended, so the patient is pregnant now. */
const readParity = (_: string, gravida: string, para: string, rest: string) =>
  Number(gravida) > Number(para) + Number(/a ?(\d)/.exec(rest)?.[1] ?? 0) ? ' gravida ' : ' ';

/**
 * The words of a diagnosis, with its shorthand in one spelling. `;` ends a sentence, a stage is one
 * word such as `stage3b`, and a time becomes `longago`, `lately` or nothing.
 */
export const splitConditionWords = (text: string): string[] =>
  foldMedicineText(text)
    .replace(/[\n|।]/g, ';')
    .replace(/\s+/g, ' ')
    .replace(/'s?\b/g, '')
    .replace(/\b[a-z](?:[/.][a-z]\b)+\.?/g, letters => `${letters.replace(/[/.]/g, '')} `)
    .replace(/\( ?- ?\)|- ?ve\b/g, ' negative ')
    .replace(/\( ?\+ ?\)|\+ ?ve\b|\+(?= ?(?:$|[,;]))/g, ' positive ')
    .replace(DATE, ' ')
    .replace(/\bg ?(\d+) ?p ?(\d+)((?: ?[lad] ?\d)*)/g, readParity)
    .replace(LONG_AGO, ' longago ')
    .replace(DURATION, (_, short) => (short ? ' lately ' : ' '))
    .replace(/\be?gfr[ :=~-]*(?:of )?(\d+)/g, (_, egfr) => ` ${stageOfEgfr(Number(egfr))} `)
    .replace(/\b(?:lv)?ef[ :=~<-]*(?:of )?(\d\d)/g, (_, percent) =>
      Number(percent) <= 40 ? ' low ef ' : ' ',
    )
    .replace(/\bqtc[ :=~>-]*(?:of )?(\d{3})(?: ?ms\w*)?/g, (_, ms) =>
      Number(ms) >= 480 ? ' long qt ' : ' ',
    )
    .replace(/\banc[ :=<~-]*(\d{3,5})\b/g, (_, count) =>
      Number(count) < 1500 ? ' neutropenia ' : ' ',
    )
    .replace(HEIGHT, ' ')
    .replace(LONE_MG, 'myasthenia')
    .replace(NAMED_STAGE, (_, figure, letter) => toStage(figure, letter))
    .replace(BARE_STAGE, (_, name, figure, letter) => name + toStage(figure, letter))
    .replace(/\b(?:child|ctp)[ -]*(?:pugh)?[ -]*(?:class )?([abc])\b/g, ' child$1 ')
    .replace(/\.(?!\d)/g, ';')
    .replace(/[&+]/g, ' and ')
    .replace(/\)/g, ',')
    .match(TOKEN) ?? [];
