import {distance} from 'fastest-levenshtein';

import {SYMPTOM_TERMS} from '../terms/symptoms';
import {WEEKDAY_TERMS} from '../terms/times';
import {isNumeral, oneOf} from './parsers';
import {tokenise} from './tokenise';

const wordSet = (words: string) => new Set(tokenise(words.replace(/\n/g, ' ')));

/** Words that change how much is taken, or by which route. */
const DOSE_WORDS = wordSet(`
  tab tabs tablets cap caps capsules pills puff puffs drop drops sachets spoon spoons tsp tbsp teaspoon
  teaspoons ml mg mcg gm iu unit units dose doses dosage half halve halved quarter double doubled triple
  extra additional another max maximum exceed taper tapper tapering tapered titrate reduce reducing decrease
  increase adjust gradually repeat again then skip omit except alternate alternately alt od bd bid tds
  tid qid qds qod eod tiw biw hs sos prn stat needed required necessary iv im sc intravenous intravenously sliding chart
  vein veins drip infusion नस split divide wean weaning tail lessen escalate uptitrate loading
  pause holiday dugni dugna dedh dhai ardha ardhi अर्धी अर्धा
  गोलियाँ चम्मच बूँद ख़ुराक मात्रा आधी आधा डेढ़ ढाई दुगनी दोगुनी घटाएँ बढ़ाएँ फिर दोबारा छोड़कर छोड़ ज़रूरत
  goli chammach aadhi aadha adhi phir dobara chhod chod zarurat jarurat`);

/** Words that say on which days, or when in the day. */
const CALENDAR_WORDS = wordSet(`
  once twice thrice times every daily today tomorrow tonight noon afternoon morning mornings evening evenings
  bedtime bed wk wks wkly year years yearly cycle period periods menses start starting begin onwards
  breakfast lunch dinner waking frequently often occasionally sometimes intermittently
  ${WEEKDAY_TERMS.flat().join(' ').replace(/\|/g, ' ')}
  बार हर रोज़ रोज़ाना दिन दिनों हफ़्ते हफ़्ता सप्ताह महीने महीना सुबह दोपहर शाम रात सोते सोने आज कल बजे शुरू माहवारी
  वेळा एकदा दोनदा सकाळी दुपारी संध्याकाळी रात्री तारीख़ परसों सवेरे
  tarikh tareekh parso savere sawere ekda donda vela sakali dupari ratri murai velai kaalai iravu
  dinamum roju rojuki sarlu udayam sakale rate savare sehri iftar dawn dusk sunrise sunset supper
  baar bar har roz roj din hafte hafta mahine subah dopahar shaam sham raat sote aaj kal baje`);

/** Numbers, short spans and order, which also describe things other than the dose. */
const SPAN_WORDS = wordSet(`
  one two three four five six seven eight nine ten twelve fifteen twenty thirty second seconds sec min mins
  minute minutes hour hours hourly hr hrs hrly overnight before after between during gap apart prior post following first last next
  एक दो तीन चार पाँच दस मिनट घंटे घंटा पहले बाद ek teen ghante pehle pahle baad`);

/** Words that make taking it depend on something. */
const CONDITION_WORDS = wordSet(`
  if when whenever unless until till only case according depending per while upon onset attack attacks episode
  need demand directed advised अगर यदि तो तभी तब जब तक हो होने अनुसार सिर्फ़ केवल agar tabhi jab tak ho hone sirf`);

const SYMPTOM_WORDS = wordSet(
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
const OFTEN_MISSPELT = [
  'weekly',
  'monthly',
  'alternate',
  'morning',
  'evening',
  'bedtime',
  'needed',
  'required',
  'reduce',
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'tapering',
  'increase',
  'decrease',
];
const REPEATED_TEST =
  /^repeat (?=inr|cbc|tsh|[lkrt]ft|hba1c|uric|creat|lipid|blood|urine|sugar|x.?ray|ecg|usg|scan|test)/i;
/** With no object, as in "धीरे धीरे कम करें", it is the dose that goes up or down. */
const BARE_CHANGE =
  /(^|dh(ee|i)re |धीरे |dawai? |दवाई? )(kam kar|ghata|badha|band kar|कम कर|घटा|बढ|बंद कर)/i;
/** Alone, as in "at night - never", it takes back the words before it. */
const BARE_REFUSAL = /^(avoid|never|none|nahin?|नहीं|मत)$/i;
const OTHER_SCRIPT = /[\u0370-\u08ff\u0980-\u1fff\u2150-\u218f\u3000-\ud7ff]/;

const isCalendarWord = (token: string) =>
  CALENDAR_WORDS.has(token) ||
  CALENDAR_STEMS.some(stem => stem.test(token)) ||
  OFTEN_MISSPELT.some(word => distance(word, token) === 1);

/** Openings that show a phrase to be about something else, and what it may then speak of. */
const subject = oneOf([
  [
    'anyTime',
    'review|follow up|follow-up|f/u|revisit|come back|come|return|report|consult|call|see doctor|go to|seek|check|recheck|monitor|blood test|test|get|inr|cbc|tsh|lft|kft|rft|fbs|ppbs|hba1c|lipid profile|creatinine|ecg|eye check|bp check|bp chart|see a doctor|contact|discard|use within|wash off|avoid driving|do not drive|avoid sun|avoid sunlight|use sunscreen|may cause|causes|can cause|rotate|walk|exercise|steam|saline gargles|warm saline|salt water|warm water|hot fomentation|sitz bath|ors|sips of|drink plenty|plenty of',
  ],
  [
    'spans',
    'shake|rinse|wash|leave|keep on|spit|swish|stay|remain|sit|lie|wait|after cleaning|after washing|after drying|do not lie|do not eat|do not drink|no food|no tea|no milk|nothing to eat|avoid|hold breath|clean|dry|massage|store|dilute|dissolve|mix|drink water|drink lots',
  ],
  ['stopping', 'stop if|stop when|stop in case|stop and|discontinue if|do not stop'],
]);

/** True if the phrase says nothing about how much of the medicine is taken, or when. */
export const isPlainAdvice = (phrase: string) => {
  const tokens = tokenise(
    phrase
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
  const isShorthand = !/[a-z]{4}|[\u0900-\u0963]/i.test(phrase);
  const takesForSymptom = speaksOfTaking && tokens.some(token => SYMPTOM_WORDS.has(token));
  return (
    !takesForSymptom &&
    !isShorthand &&
    !BARE_REFUSAL.test(phrase) &&
    !BARE_CHANGE.test(phrase.normalize('NFD')) &&
    tokens.every(token => {
      if (DOSE_WORDS.has(token) || OTHER_SCRIPT.test(token)) {
        return false;
      }
      if (isCalendarWord(token)) {
        return isAboutOther && allows === 'anyTime';
      }
      if (isNumeral(token) || SPAN_WORDS.has(token)) {
        return isAboutOther && allows !== 'stopping';
      }
      return !CONDITION_WORDS.has(token) || isAboutOther;
    })
  );
};
