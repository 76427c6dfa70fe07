import type {Language} from '../../schemas/languages';

const en = {
  sexes: {m: 'male', f: 'female', other: ''},
  age: (count: number, unit: 'years' | 'months' | 'days', isEstimate: boolean) =>
    `${isEstimate ? 'about ' : ''}${count} ${count === 1 ? unit.slice(0, -1) : unit}`,
  certifies: (person: string, date: string) =>
    `This is to certify that I examined ${person} on ${date}.`,
  rest: 'I have advised rest.',
  restOn: (date: string) => `I have advised rest for 1 day, on ${date}.`,
  restFor: (days: number, from: string, to: string) =>
    `I have advised rest for ${days} days, from ${from} to ${to}.`,
  fit: 'In my opinion, the patient is fit to resume work or studies.',
  fitFrom: (date: string) =>
    `In my opinion, the patient is fit to resume work or studies from ${date}.`,
  to: 'To',
  greeting: 'Dear Doctor,',
  refers: (person: string, date: string) =>
    `I saw ${person} on ${date}, and would be grateful for your opinion and further care.`,
  thanks: 'Thank you.',
  diagnosis: 'Diagnosis',
  conditions: 'Known conditions',
  dueDate: 'Pregnant, due on',
  breastfeeding: 'Breastfeeding',
  allergies: 'Allergies',
  noneKnown: 'None known',
  notAsked: 'Not asked',
  vitals: 'On examination',
  given: 'Given at the clinic',
  medicines: 'Current medicines',
  results: 'Recent results',
};

const hi: typeof en = {
  sexes: {m: 'पुरुष', f: 'महिला', other: ''},
  age: (count, unit, isEstimate) =>
    `${isEstimate ? 'लगभग ' : ''}${count} ${{years: 'वर्ष', months: 'माह', days: 'दिन'}[unit]}`,
  certifies: (person, date) => `प्रमाणित किया जाता है कि मैंने ${date} को ${person} की जाँच की।`,
  rest: 'मैंने आराम की सलाह दी है।',
  restOn: date => `मैंने ${date} को 1 दिन आराम की सलाह दी है।`,
  restFor: (days, from, to) => `मैंने ${from} से ${to} तक, ${days} दिन आराम की सलाह दी है।`,
  fit: 'मेरी राय में मरीज़ काम या पढ़ाई पर लौटने के लिए स्वस्थ है।',
  fitFrom: date => `मेरी राय में मरीज़ ${date} से काम या पढ़ाई पर लौटने के लिए स्वस्थ है।`,
  to: 'सेवा में',
  greeting: 'आदरणीय डॉक्टर,',
  refers: (person, date) => `मैंने ${date} को ${person} को देखा। कृपया अपनी राय दें और आगे का इलाज करें।`,
  thanks: 'धन्यवाद।',
  diagnosis: 'निदान',
  conditions: 'पहले से मौजूद बीमारियाँ',
  dueDate: 'गर्भवती, प्रसव की संभावित तारीख़',
  breastfeeding: 'स्तनपान करा रही हैं',
  allergies: 'एलर्जी',
  noneKnown: 'कोई ज्ञात नहीं',
  notAsked: 'पूछा नहीं गया',
  vitals: 'जाँच में',
  given: 'क्लिनिक में दिया गया',
  medicines: 'चल रही दवाएँ',
  results: 'हाल के नतीजे',
};

export const LETTER_WORDS: Record<Language, typeof en> = {en, hi};
