import type {Meal, TimeOfDay} from '../../../schemas/directions';
import type {Term} from './term';

export const TIME_TERMS: Record<TimeOfDay, Term> = {
  morning: [
    'morning',
    'सुबह',
    'mornings|morn|mrng|mor|mane|om|am|qam|सुबह को|सुबह में|सवेरे|subah|subha|savere',
  ],
  afternoon: [
    'afternoon',
    'दोपहर',
    'afternoons|after noon|noon|midday|दोपहर को|दोपहर में|dopahar|dopeher|dophar|dopahar ko',
  ],
  evening: ['evening', 'शाम', 'evenings|eve|evng|pm|qpm|शाम को|shaam|sham|shaam ko|sham ko'],
  night: [
    'night',
    'रात को',
    'nights|night time|nighttime|nite|nightly|nocte|रात|रात में|raat|raat ko|rat ko|raat me|raat mein',
  ],
  bedtime: [
    'bedtime',
    'रात को सोते समय',
    'bed time|hs|h/s|qhs|bt|before bed|before bedtime|before bed time|before sleep|before sleeping|before going to bed|night before bed|night before sleep|night at bedtime|सोते समय|सोते वक़्त|सोने से पहले|रात सोते समय|रात को सोने से पहले|sote samay|sote waqt|sone se pehle|raat ko sote samay|raat ko sone se pehle',
  ],
};

export const MEAL_TERMS: Record<Meal, Term> = {
  breakfast: [
    'breakfast',
    'नाश्ते',
    'break fast|bf|morning meal|नाश्ता|सुबह के नाश्ते|nashte|nashta|naste',
  ],
  lunch: ['lunch', 'दोपहर के खाने', 'दोपहर के भोजन|dopahar ke khane'],
  dinner: ['dinner', 'रात के खाने', 'supper|evening meal|night meal|रात के भोजन|raat ke khane'],
};

export const TIME_OF_MEAL: Record<Meal, TimeOfDay> = {
  breakfast: 'morning',
  lunch: 'afternoon',
  dinner: 'night',
};

/** From Monday. */
export const WEEKDAY_TERMS: Term[] = [
  ['Monday', 'सोमवार', 'mondays|mon|somvar|somwar'],
  ['Tuesday', 'मंगलवार', 'tuesdays|tue|tues|mangalvar|mangalwar'],
  ['Wednesday', 'बुधवार', 'wednesdays|wed|budhvar|budhwar'],
  ['Thursday', 'गुरुवार', 'thursdays|thu|thur|thurs|बृहस्पतिवार|guruvar|guruwar'],
  ['Friday', 'शुक्रवार', 'fridays|fri|shukravar|shukrawar'],
  ['Saturday', 'शनिवार', 'saturdays|sat|shanivar|shaniwar'],
  ['Sunday', 'रविवार', 'sundays|sun|इतवार|ravivar|raviwar|itwar'],
];
