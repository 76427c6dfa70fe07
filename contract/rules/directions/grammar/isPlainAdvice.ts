import {distance} from 'fastest-levenshtein';

import {ADVICE_WORDS} from '../terms/adviceWords';
import {CALENDAR_WORDS, CONDITION_WORDS, DOSE_WORDS, SPAN_WORDS} from '../terms/scheduleWords';
import {SYMPTOM_TERMS} from '../terms/symptoms';
import {isNumeral, oneOf} from './parsers';
import {tokenise} from './tokenise';

const wordSet = (words: string) => new Set(tokenise(words.replace(/\n/g, ' ')));

const adviceWords = wordSet(ADVICE_WORDS);
const doseWords = wordSet(DOSE_WORDS);
const calendarWords = wordSet(CALENDAR_WORDS);
const spanWords = wordSet(SPAN_WORDS);
const conditionWords = wordSet(CONDITION_WORDS);

const symptomWords = wordSet(
  Object.values(SYMPTOM_TERMS)
    .flatMap(term => term.join('|').split('|'))
    .filter(name => !name.includes(' '))
    .join(' '),
);

/** Stems, because Indian languages inflect these words and are romanised in many ways. */
const CALENDAR_STEMS = [
  /day|week|month|^night|(fort|mid)night|annual|hebdomad/,
  /^(sapta|haft|hapt|maa?sik|mahin|divas|a+th[ao]?[vw]a?d|vaa?ra(m|th|ni|kk)|jumm?[ae]|it[vw]aa?r)/,
  /^(ra[vwb]i|som|mangal|budh?|guru|veer|shukra?|shani)a?[vwb]aa?r/,
  /^(सा?प्ताह|मासिक|महिन|दिवस|दररोज|आठवड|जुम्?म?[ाे]|(रवि|सोम|मंग[लळ]|बुध|गुरु|शुक्र|शनि)वार)/,
];
const OFTEN_MISSPELT = tokenise(
  'weekly monthly alternate morning evening bedtime needed required reduce sunday monday tuesday wednesday thursday friday saturday tapering increase decrease',
);
const REPEATED_TEST =
  /^repeat (?=inr|cbc|tsh|[lkrt]ft|hba1c|uric|creat|lipid|blood|urine|sugar|x.?ray|ecg|usg|scan|test)/i;
/** Alone, as in "at night - never", it takes back the words before it. */
const BARE_REFUSAL = /^(avoid|never|none|nahin?|नहीं|मत)$/i;
const OTHER_SCRIPT = /[\u0370-\u08ff\u0980-\u1fff\u2150-\u218f\u3000-\ud7ff]/;

const isCalendarWord = (token: string) =>
  calendarWords.has(token) ||
  CALENDAR_STEMS.some(stem => stem.test(token)) ||
  OFTEN_MISSPELT.some(word => distance(word, token) === 1);

/** Openings that show a phrase to be about something else, and what it may then speak of. */
const subject = oneOf([
  [
    'anyTime',
    'review|follow up|follow-up|f/u|revisit|come back|come|return|report|consult|call|see doctor|go to|seek|check|recheck|monitor|blood test|test|get|inr|cbc|tsh|lft|kft|rft|fbs|ppbs|hba1c|lipid profile|creatinine|ecg|eye check|bp check|bp chart|electrolytes|bed rest|small frequent|fluid restriction|daily dressing|see a doctor|contact|discard|use within|wash off|avoid driving|do not drive|avoid sun|avoid sunlight|use sunscreen|may cause|causes|can cause|rotate|walk|exercise|steam|saline gargles|warm saline|salt water|warm water|hot fomentation|sitz bath|ors|sips of|drink plenty|plenty of',
  ],
  [
    'spans',
    'shake|rinse|wash|leave|keep on|spit|swish|stay|remain|sit|lie|wait|after cleaning|after washing|after drying|do not lie|do not eat|do not drink|no food|no tea|no milk|nothing to eat|avoid|hold breath|clean|dry|massage|store|dilute|dissolve|mix|drink water|drink lots',
  ],
  ['stopping', 'stop if|stop when|stop in case|stop and|discontinue if|do not stop'],
]);

// What is avoided, or taken with a medicine, may be anything: "avoid jackfruit", "sattu ke saath".
const BEFORE_A_THING = /^(avoid|with|no|cause|causes|over|of|or)$/;
const AFTER_A_THING = /^(diet|food|foods|juice|water|ke|के|se|से)$/;
const LESS_OF_A_FOOD = /(namak|cheeni|meetha|tel|नमक|चीनी|मीठा|तेल) (kam|कम)|less (salt|sugar|oil)/i;

/** True if the phrase says nothing about how much of the medicine is taken, or when. */
export const isPlainAdvice = (phrase: string) => {
  const tokens = tokenise(
    phrase
      .replace(LESS_OF_A_FOOD, 'diet')
      .replace(
        /^(stop|reduce|continue) (?=smoking|alcohol|tobacco|salt|sugar|weight|screen|(breast)?feeding)/i,
        '',
      )
      .replace(REPEATED_TEST, 'recheck ')
      .replace(/^drink [\d\s.-]+(litres?|liters?|l|glasses) (of )?water/i, 'drink plenty')
      .replace(/^wait (.+) between (puffs|drops)$/i, 'wait $1')
      .replace(/^give (?=sips|ors)/i, '')
      .replace(/^(review|follow.up|revisit|come back) (sos|prn|(if|as) (needed|required))$/i, '$1')
      .replace(/\bthen (rinse|wash|spit)\b/i, '$1')
      .replace(
        /^(?:if|in case of) (.+) (come|return|report|review|consult|call|contact|see|go to|stop)\b/i,
        '$2 if $1',
      ),
  );
  const opening = subject({tokens, options: undefined}, 0);
  const allows = opening.matched ? opening.value : undefined;
  const speaksOfTaking = tokens.some(token =>
    /^(take|taken|give|apply|continue|it|this|लें|लेना|दें|देना|lena|dena)$/.test(token),
  );
  const stops =
    allows !== 'stopping' &&
    tokens.some(token => /^(stop|discontinue|withhold|बंद|band)$/.test(token));
  const isAboutOther = allows && !speaksOfTaking && !stops;
  const takesForSymptom = speaksOfTaking && tokens.some(token => symptomWords.has(token));
  return (
    !takesForSymptom &&
    !BARE_REFUSAL.test(phrase) &&
    tokens.every((token, index) => {
      if (doseWords.has(token) || OTHER_SCRIPT.test(token)) {
        return false;
      }
      if (isCalendarWord(token)) {
        return isAboutOther && allows === 'anyTime';
      }
      if (isNumeral(token) || spanWords.has(token)) {
        return isAboutOther && allows !== 'stopping';
      }
      if (conditionWords.has(token)) {
        return isAboutOther;
      }
      // A word that is not known may be a timing in some other language or spelling.
      return (
        isAboutOther ||
        adviceWords.has(token) ||
        symptomWords.has(token) ||
        !/[a-z\u0900-\u0963]/.test(token) ||
        BEFORE_A_THING.test(tokens[index - 1] ?? '') ||
        AFTER_A_THING.test(tokens[index + 1] ?? '')
      );
    })
  );
};
