import {expect, test} from 'vitest';

import {readDirections} from '../../../contract/rules/directions/readDirections';
import {toPrintedItem} from '../../../contract/rules/directions/toPrintedItem';
import {proposeItem} from '../../../contract/rules/prescribing/proposeItem';
import {printedStarter, starterItem} from '../../../dev/starterItem';
import {starterMedicines} from '../../../server/src/features/medicines/catalogue';
import {read} from './products';

const TAPER =
  '4 tablets once a day for 3 days, then 3 tablets once a day for 3 days, then 2 tablets once a day for 3 days, then 1 tablet once a day for 3 days';

// prettier-ignore
test.each([
  ['5 mg|1 tablet|1x1|30', '1 tablet once a day for 30 days', '30 tablets'],
  ['5 mg|1x1||30', '1 tablet once a day for 30 days', '30 tablets'],
  ['5 mg|1 tab|1x3x5|5', '1 tablet three times a day for 5 days', '15 tablets'],
  ['5 mg|two and a half tablets|daily|10', '2½ tablets once a day for 10 days', '25 tablets'],
  ['0.5 mg|0·5 mg|HS|10', '0.5 mg at bedtime for 10 days', '10 tablets'],
  ['0.5 mg|.5mg|ON|10', '0.5 mg at night for 10 days', '10 tablets'],
  ['0.5 mg|0.25 mg|b.i.d.|4', '0.25 mg twice a day for 4 days', '4 tablets'],
  ['10 mg|4-3-2-1||12|taper every 3 days', TAPER, '30 tablets'],
  ['10 mg|1 tablet|4-3-2-1|12|taper every 3 days', TAPER, '30 tablets'],
  ['10 mg|4 tablets|OD|12|reduce by 1 tablet every 3 days', TAPER, '30 tablets'],
  ['10 mg|4 tablets||12|reduce by 10 mg every 3 days', TAPER, '30 tablets'],
  ['10 mg|4 गोली|रोज़|12|हर 3 दिन में 1 गोली कम करें', TAPER, '30 tablets'],
  ['10 mg|4 tabs x 3d, 3 x 3d, 2 x 3d, 1 x 3d|OD|12', TAPER, '30 tablets'],
  ['10 mg|tapering|OD|12|day 1-3: 4 tabs, day 4-6: 3 tabs, day 7-9: 2 tabs, day 10-12: 1 tab', TAPER, '30 tablets'],
  ['5 mg|1 tab|BD for 3 days then OD|7', '1 tablet twice a day for 3 days, then 1 tablet once a day for 4 days', '10 tablets'],
  ['5 mg|2 tabs|2-0-2 x 3 days then 1-0-1|5', '2 tablets morning and night for 3 days, then 1 tablet morning and night for 2 days', '16 tablets'],
  ['5 mg|1 tab|OD|30|increase to BD after 1 week', '1 tablet once a day for 7 days, then 1 tablet twice a day for 23 days', '53 tablets'],
  ['5 mg|2 tabs stat then 1 tab|OD|7', '2 tablets now, once only, then 1 tablet once a day for 6 days', '8 tablets'],
  ['5 mg|1 tab|stat|1|repeat after 2 weeks', '1 tablet now, once only, then after 14 days, 1 tablet once only', '2 tablets'],
  ['5 mg|1 tab|TDS x 3 days then SOS|5', '1 tablet three times a day for 3 days, then 1 tablet when needed for 2 days', null],
  ['5 mg|1 tablet|twice a month|30', '1 tablet twice a month, on separate days, for 30 days', '2 tablets'],
  ['5 mg|1 tablet|weekly twice|28', '1 tablet twice a week, on separate days, for 28 days', '8 tablets'],
  ['5 mg|1 tablet|BD and SOS|5', '1 tablet twice a day for 5 days, and 1 tablet extra when needed', null],
  ['5 mg|1 tablet|BD SOS|5', '1 tablet when needed, at most 2 doses a day, for 5 days', null],
  ['5 mg|1 tablet|day and night|5', '1 tablet twice a day for 5 days', '10 tablets'],
  ['5 mg|1 tablet|0-0-1|28|Once a week', '1 tablet once a week, at night, for 28 days', '4 tablets'],
  ['5 mg|1 tablet|1-0-1|28|Sundays only', '1 tablet morning and night, every Sunday, for 28 days', '8 tablets'],
  ['5 mg|1 tablet|daily|10|on alternate days', '1 tablet on alternate days for 10 days', '5 tablets'],
  ['5 mg|1 tab|OD|14|except Sunday', '1 tablet every Monday, Tuesday, Wednesday, Thursday, Friday and Saturday, for 14 days', '12 tablets'],
  ['5 mg|1 tab|3 monthly|365', '1 tablet once every 3 months for 365 days', '4 tablets'],
  ['5 mg|1 tab|quarterly|180', '1 tablet once every 3 months for 180 days', '2 tablets'],
  ['5 mg|1 tab|once a year|365', '1 tablet once every 12 months for 365 days', '1 tablet'],
  ['5 mg|1 tab|monthly|365', '1 tablet once a month for 365 days', '12 tablets'],
  ['5 mg|1 tab|every 72 hours|15', '1 tablet once every 3 days for 15 days', '5 tablets'],
  ['5 mg|1 tab|every other day|10', '1 tablet on alternate days for 10 days', '5 tablets'],
  ['5 mg|1 po|1/0/1|2', '1 tablet morning and night for 2 days, by mouth', '4 tablets'],
  ['5 mg|1 tab|1/week|14|NOT daily', '1 tablet once a week for 14 days. Not every day', '2 tablets'],
  ['5 mg|1 tab|once in 4 weeks|84', '1 tablet once every 4 weeks for 84 days', '3 tablets'],
  ['5 mg|2 tabs stat|then 1 SOS|2|max 8 a day', '2 tablets now, once only, then 1 tablet when needed for 2 days, at most 8 tablets a day', null],
  ['5 mg|do goli|raat me sone se pehle|2', '2 tablets at bedtime for 2 days', '4 tablets'],
  ['5 mg|1|TDS/PC|2', '1 tablet three times a day for 2 days, after food', '6 tablets'],
  ['cream|apply over the knee|bd|5', 'Apply twice a day for 5 days; over the knee', null],
  ['5 mg|1 tab|OD|3|avoid jackfruit', '1 tablet once a day for 3 days; avoid jackfruit', '3 tablets'],
  ['5 mg|1 tab|stat|3', '1 tablet now, once only', '1 tablet'],
  ['5 mg|5|OD|30|at 6 pm', '5 mg at 6 pm for 30 days', '30 tablets'],
  ['5 mg|1½ tabs|101|2', '1½ tablets morning and night for 2 days', '6 tablets'],
  ['5 mg|1/2 tablet|TDS|3', '1/2 tablet three times a day for 3 days', '5 tablets'],
  ['5 mg|half a tablet|thrice daily|4', '1/2 tablet three times a day for 4 days', '6 tablets'],
  ['5 mg|1 tab|2-0-½|2', '2 tablets in the morning and 1/2 tablet at night for 2 days', '5 tablets'],
  ['5 mg|सुबह दो गोली, रात को एक गोली||2', '2 tablets in the morning and 1 tablet at night for 2 days', '6 tablets'],
  ['5 mg|ढाई गोली|दिन में २ बार|2|खाने के बाद', '2½ tablets twice a day for 2 days, after food', '10 tablets'],
  ['5 mg|২ tab|௧-௦-௧|2', '2 tablets morning and night for 2 days', '8 tablets'],
  ['5 mg|1-2 tabs|q4-6h prn|3', '1–2 tablets when needed, at least 4–6 hours apart, for 3 days', null],
  ['5 mg|1 tab|PRN, max 4 doses|3', '1 tablet when needed, at most 4 doses a day, for 3 days', null],
  ['5 mg|1 tab|TDS|3|only if fever > 100 F', '1 tablet when needed for fever above 100 °F, at most 3 doses a day, for 3 days', null],
  ['5 mg|1 tab|TDS|3|for fever', '1 tablet three times a day for 3 days. For fever', '9 tablets'],
  ['5 mg|1 tab|OD|3|with warm milk', '1 tablet once a day for 3 days; with warm milk', '3 tablets'],
  ['5 mg|1 tab|OD|3|after meals, stop if rash', '1 tablet once a day for 3 days, after food; stop if rash', '3 tablets'],
  ['5 mg|1 tab|OD|3|Review in 2 weeks', '1 tablet once a day for 3 days. Review in 2 weeks', '3 tablets'],
  ['5 mg|1 tab|BD|3|half an hour before food', '1 tablet twice a day for 3 days, 30 minutes before food', '6 tablets'],
  ['5 mg|1 tab|TDS|3|If vomiting, stop', '1 tablet three times a day for 3 days. If vomiting, stop', '9 tablets'],
  ['5 mg|1 tab|TDS|3|pc. If fever, come back', '1 tablet three times a day for 3 days, after food. If fever, come back', '9 tablets'],
  ['5 mg|1 tab|TDS|3|Review SOS', '1 tablet three times a day for 3 days. Review SOS', '9 tablets'],
  ['5 mg|1 tab|TDS|3|only for fever', '1 tablet when needed for fever, at most 3 doses a day, for 3 days', null],
  ['5 mg|1 tab|OD|3|May cause drowsiness in the morning', '1 tablet once a day for 3 days. May cause drowsiness in the morning', '3 tablets'],
  ['5 mg|1 tab|OD|3|Avoid alcohol. After food', '1 tablet once a day for 3 days, after food. Avoid alcohol', '3 tablets'],
  ['5 mg|1 tab|HS|28|with warm milk, once a week', '1 tablet once a week, at bedtime, for 28 days; with warm milk', '4 tablets'],
  ['500 mg|1 g|q8h|2', '1 g every 8 hours for 2 days', '12 tablets'],
  ['500 mg|1,000 mg|QID|1', '1000 mg four times a day for 1 day', '8 tablets'],
  ['500 mg|2 x 500 mg|OD|2', '1000 mg once a day for 2 days', '4 tablets'],
  ['500 mg|1 g|2-2-2|1', '2 tablets morning, afternoon and night, for 1 day', '6 tablets'],
  ['500 mg|1500 mg/day|TDS|2', '500 mg three times a day for 2 days', '6 tablets'],
  ['875+125|875/125 mg|q12h|5', '1 tablet every 12 hours for 5 days', '10 tablets'],
  ['50 mcg|250 µg|OD|2', '250 mcg once a day for 2 days', '10 tablets'],
  ['60000 IU|60K IU|weekly x 8|56', '60,000 units once a week for 56 days', '8 capsules'],
  ['syrup|1 tsp|1-1-1|3', '5 ml morning, afternoon and night, for 3 days', '45 ml'],
  ['syrup|2,5 ml|QID|3', '2.5 ml four times a day for 3 days', '30 ml'],
  ['syrup|5 ml (250 mg)|5-0-5|3', '5 ml morning and night for 3 days', '30 ml'],
  ['syrup|250 mg/5 ml, 10 ml|OD|3', '10 ml once a day for 3 days', '30 ml'],
  ['syrup|125 mg|BD|3', '125 mg twice a day for 3 days', '15 ml'],
  ['syrup|15 mg/kg|QID|3', '15 mg per kg four times a day for 3 days', null],
  ['syrup|90 mg/kg/day|BD|3', '45 mg per kg twice a day for 3 days', null],
  ['insulin|12-0-8 U||30|s/c', '12 units in the morning and 8 units at night for 30 days, under the skin', '600 units'],
  ['insulin|10-8-6||1', '10 units in the morning, 8 units in the afternoon and 6 units at night for 1 day', '24 units'],
  ['insulin|12u before breakfast, 8u before dinner||1', '12 units in the morning and 8 units at night for 1 day, before breakfast and dinner', '20 units'],
  ['eye|1 drop|QID|7|LE', '1 drop four times a day for 7 days, in the left eye', null],
  ['ear|2|TDS BE|7', '2 drops three times a day for 7 days, in each ear', null],
  ['cream|apply locally|BD|7', 'Apply twice a day for 7 days, on the affected area', null],
  ['sachet|1 sachet in 200 ml water|after each loose stool|2', '1 sachet after each loose stool for 2 days. Mix in 200 ml of water', null],
])('%s is "%s", %s', (written, wording, quantity) => {
  expect(read(written)).toMatchObject({status: 'read', wording, quantity});
});

// prettier-ignore
test.each([
  ['5 mg|1 tablet|0-0-1|28|Once a week', '1 गोली हफ़्ते में एक बार, रात को, 28 दिन तक', '4 गोलियाँ'],
  ['5 mg|2 Tablets|1-0-1|5|pc, stop if rash', '2 गोलियाँ सुबह और रात को, 5 दिन तक, खाने के बाद; stop if rash', '20 गोलियाँ'],
  ['syrup|2.5ml|q8h|1|Stay upright for 30 minutes', '2.5 मि.ली. हर 8 घंटे में, 1 दिन तक। 30 मिनट तक न लेटें', '8 मि.ली.'],
  ['5 mg|1 tab|SOS for fever, max 3/day|2', '1 गोली बुख़ार होने पर, दिन में ज़्यादा से ज़्यादा 3 ख़ुराक, 2 दिन तक', null],
])('%s is "%s" in Hindi', (written, wording, quantity) => {
  expect(read(written, 'hi')).toMatchObject({wording, quantity});
});

// prettier-ignore
test.each([
  ['syrup|5 ml|2.5-0-2.5|5', '2.5 ml morning and night for 5 days', '5 ml morning and night for 5 days'],
  ['10 mg|4-3-2-1||12', TAPER, '4 tablets in the morning, 3 tablets in the afternoon, 2 tablets in the evening and 1 tablet at night for 12 days'],
  ['5 mg|1 tab|3x1|5', '3 tablets once a day for 5 days', '1 tablet three times a day for 5 days'],
  ['5 mg|1 tab|biweekly|28', '1 tablet once every 2 weeks for 28 days', '1 tablet twice a week, on separate days, for 28 days'],
  ['5 mg|1 tab|3 weekly|21', '1 tablet once every 3 weeks for 21 days', '1 tablet three times a week, on separate days, for 21 days'],
  ['5 mg|1 tab|daily|28|once a week', '1 tablet once a week for 28 days', '1 tablet once a day for 28 days'],
  ['5 mg|1 tab|TDS x 1 week|5', '1 tablet three times a day for 7 days', '1 tablet three times a day for 5 days'],
  ['5 mg|1 tab|once|5', '1 tablet once a day for 5 days', '1 tablet once only'],
  ['2 mg|2|OD|5', '2 tablets once a day for 5 days', '2 mg once a day for 5 days'],
  ['0.5 mg|0.5|HS|5', '1/2 tablet at bedtime for 5 days', '0.5 mg at bedtime for 5 days'],
  ['syrup|1|TDS|5', '1 ml three times a day for 5 days', '5 ml three times a day for 5 days'],
  ['5 mg|2 tabs|daily|4|one in the morning and one at night', '1 tablet morning and night for 4 days', '2 tablets morning and night for 4 days'],
  ['5 mg|2 tabs|daily|4|morning and night', '1 tablet morning and night for 4 days', '2 tablets morning and night for 4 days'],
  ['5 mg|1 tab|8-2-8|3', expect.stringMatching(/^8 tablets/), '1 tablet morning, afternoon and night, for 3 days'],
  ['500 mg|500 mg x 2|BD|2', '1000 mg twice a day for 2 days', '500 mg twice a day for 2 days'],
  ['eye|1 drop|3-2-1|21|weekly taper', expect.stringMatching(/^1 drop three times a day for 7 days, then 1 drop twice/), expect.stringMatching(/^3 drops once a day/)],
  ['drops|2|OD|5', '2 ml once a day for 5 days', '2 drops once a day for 5 days'],
  ['5 mg|2 tablets daily|BD|5', '1 tablet twice a day for 5 days', '2 tablets twice a day for 5 days'],
])('%s has two meanings', (written, ...meanings) => {
  expect(read(written)).toMatchObject({status: 'ambiguous', meanings});
});

test.each([
  '5 mg|1 tab||5',
  '5 mg|1 tab|as directed|5',
  '5 mg|as advised|TDS|5',
  '5 mg|1 tab|0-0-0|5',
  '5 mg|1 tab|1-1-1-1-2|5',
  '5 mg|0 tab|OD|5',
  '500 mg|500 tab|OD|5',
  '5 mg|2. 5 mg|OD|5',
  '5 mg|1.250 mg|OD|5',
  '5 mg|1,2 tablets|OD|5',
  '5 mg|11/2 tab|OD|5',
  '5 mg|two half tablets|OD|5',
  '5 mg|5 ml|OD|5',
  '5 mg|1 tab|OD and HS|5',
  '5 mg|1 tab|OD|5|and 1 tab at night',
  '5 mg|1 tab|morning or night|5',
  '5 mg|1 tab|TDS|5|at night',
  '5 mg|1 tab|BD weekly|28',
  '5 mg|1 tab|Mon-Thu|28',
  '5 mg|2 tabs|2/day|5',
  '5 mg|1 tab|BD then OD|5',
  '5 mg|2 tabs|BD|12|reduce by 1 tablet every 3 days',
  '5 mg|2 tabs|TDS|5|max 4 tablets a day',
  '5 mg|1 tab|OD|30|taper slowly',
  '5 mg|1 tab|OD|30|not at night',
  '5 mg|1 tab|OD|30|weakly',
  '5 mg|1 tab|OD|30|semanal',
  '5 mg|1 tab|OD|30|aazhchayil orikkal',
  '5 mg|1 tab|OD|30|phase it out',
  '5 mg|1 tab|OD|30|on the sabbath',
  '5 mg|1 tab|OD|30|a/d',
  '5 mg|1 tab|OD|14|2 tabs on Sundays',
  '5 mg|1 tab|1-0-1|7|1 week every month',
  '5 mg|4 tabs|OD|9|reduce by half every 3 days',
  '5 mg|2 am 1 pm||3',
  '5 mg|1 tab|half hourly|1',
  '5 mg|1 tab|twice every 3 days|30',
  '5 mg|1 tab|OD|30|not daily',
  '5 mg|1 tab|OD|30|if BP is high',
  '5 mg|1 tab|OD|30|3 weeks on, 1 week off',
  '5 mg|1 tab|OD|30|from day 5 of the cycle',
  '5 mg|1 tab|OD|30|review after 5 days and halve it',
  '5 mg|1 tab|OD|30|after dialysis',
  '5 mg|1 tab|OD|30|dard me hi lena',
  '5 mg|1 tab|OD|30|வாரம் ஒருமுறை',
  '5 mg|1 tab|OD|28|Check BP, weekly',
  '5 mg|1 tab|OD|28|physiotherapy; twice a week',
  '5 mg|1 tab|OD|28|avoid alcohol on weekends',
  '5 mg|1 tab|OD|28|gargle at night',
  '5 mg|1 tab|OD|28|inform doctor, if vomiting',
  '5 mg|1 tab|OD|28|if vomiting; stop',
  '5 mg|1 tab|OD|28|if vomiting then stop',
  '5 mg|1 tab|OD|28|if vomiting (call doctor)',
  '5 mg|1 tab|OD|28|उल्टी हो तो, डॉक्टर को बताएँ',
  '5 mg|1 tab|OD|28|if acidity, take after food',
  '5 mg|1 tab|OD|28|after food if acidity',
  '5 mg|1 tab|OD|28|if nausea take with milk',
  '5 mg|1 tab|OD|28|mix in water if needed',
  '5 mg|1 tab|OD|28|Monday - blood test',
  '5 mg|1 tab|OD|28|at night - never',
  '5 mg|1 tab|OD|28|saptahik',
  '5 mg|1 tab|OD|28|दर रविवारी',
  '5 mg|1 tab|OD|28|vaaram oru murai',
  '5 mg|1 tab|OD|28|tapper',
  '5 mg|1 tab|OD|28|wean off slowly',
  '5 mg|1 tab|OD|28|dheere dheere kam karein',
  'syrup|125 mg/5 ml, 10 ml|OD|5',
  'syrup|05 ml|OD|5',
  'insulin|10 ml|HS|30',
])('%s is not read', written => {
  expect(read(written)).toMatchObject({status: 'unread', quantity: null});
});

test('the words that stopped the reading are named', () => {
  expect(read('5 mg|1 tab|BD as per chart|5')).toMatchObject({
    reason: 'words',
    words: 'as per chart',
  });
});

test('every starter insulin takes a bare 12-0-8 as units', () => {
  const insulins = starterMedicines.filter(({composition}) => /insulin/i.test(composition));
  const typed = {dose: '12-0-8', frequency: 'BD', days: 30, instructions: ''};
  const amounts = insulins.map(
    each => toPrintedItem({medicineId: each.id, name: each.name, ...typed}, each).quantity?.amount,
  );
  expect(new Set(amounts)).toEqual(new Set([600]));
});

test("every starter medicine's default is read", () => {
  const unread = starterMedicines
    .filter(medicine => medicine.defaultDose)
    .filter(medicine => readDirections(proposeItem(medicine, []).item, medicine).status !== 'read');
  expect(unread.map(({name}) => name)).toEqual([]);
});

test('a syrup dosed by weight also prints its volume', () => {
  const item = starterItem('Paracetamol 250 mg/5 ml suspension', {
    dose: '200 mg',
    frequency: 'QID',
    days: 2,
    instructions: '',
  });
  expect(printedStarter(item).wording).toEqual({
    en: '200 mg four times a day for 2 days. Each dose is 4 ml',
    hi: '200 mg दिन में चार बार, 2 दिन तक। एक ख़ुराक 4 मि.ली. की है',
  });
});
