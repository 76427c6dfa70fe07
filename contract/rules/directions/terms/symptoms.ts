import type {Symptom} from '../../../schemas/directions';
import type {Term} from './term';

export const SYMPTOM_TERMS: Record<Exclude<Symptom, 'eachLooseStool'>, Term> = {
  fever: ['fever', 'बुख़ार', 'temperature|temp|febrile|bukhar|bukhaar'],
  pain: ['pain', 'दर्द', 'dard'],
  severePain: ['severe pain', 'तेज़ दर्द', 'pain is severe|pain severe|ज़्यादा दर्द|tez dard'],
  headache: ['headache', 'सिरदर्द', 'head ache|सिर दर्द|sir dard'],
  chestPain: ['chest pain', 'सीने में दर्द', 'angina|छाती में दर्द'],
  stomachPain: [
    'stomach pain',
    'पेट दर्द',
    'abdominal pain|abd pain|pain abdomen|pain abd|pain in abdomen|stomach ache|colic|पेट में दर्द|pet dard',
  ],
  vomiting: ['vomiting', 'उल्टी', 'vomit|vomits|vomitings|vomitting|उलटी|ulti'],
  nausea: ['nausea', 'मतली'],
  cough: ['cough', 'खाँसी', 'khansi'],
  breathlessness: [
    'breathlessness',
    'साँस की तकलीफ़',
    'breathless|shortness of breath|sob|breathing difficulty',
  ],
  wheeze: ['wheezing', 'साँस में घरघराहट', 'wheeze'],
  itching: ['itching', 'खुजली', 'itch|itchy|khujli'],
  acidity: ['acidity', 'एसिडिटी', 'heartburn'],
  constipation: ['constipation', 'क़ब्ज़', 'constipated|kabz'],
  looseStools: [
    'loose stools',
    'दस्त',
    'loose stool|loose motion|loose motions|diarrhoea|diarrhea|dast',
  ],
  giddiness: ['giddiness', 'चक्कर', 'dizziness|vertigo|giddy|dizzy|chakkar'],
  anxiety: ['anxiety', 'घबराहट', 'anxious|ghabrahat'],
  sleep: ['sleeplessness', 'अनिद्रा', 'sleep|insomnia|unable to sleep|not able to sleep|no sleep'],
  bodyAche: ['body ache', 'बदन दर्द', 'bodyache|body pain|badan dard'],
  migraine: ['migraine', 'माइग्रेन'],
  cramps: ['cramps', 'ऐंठन', 'spasm|spasms|मरोड़'],
  gas: ['gas', 'गैस', 'bloating'],
  allergy: ['allergy', 'एलर्जी'],
  sneezing: ['sneezing', 'छींक'],
  blockedNose: [
    'a blocked nose',
    'नाक बंद',
    'blocked nose|nose block|nasal block|nose is blocked|nasal congestion|naak band',
  ],
  dryness: ['dryness', 'ख़ुश्की', 'dry eyes|सूखापन'],
};

export const AFTER_EACH_LOOSE_STOOL: Term = [
  'after each loose stool',
  'हर दस्त के बाद',
  'after every loose stool|after each loose motion|after every loose motion|हर पतले दस्त के बाद|har dast ke baad',
];
