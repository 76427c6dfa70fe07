import {expect, test} from 'vitest';

import {readName} from '../../../contract/rules/names/readName';
import {soundKeysOf} from '../../../contract/rules/names/soundKeys';
import {searchPatients} from '../../../contract/rules/patients/searchPatients';

const search = (names, typed) => {
  const list = names.map((name, at) => ({id: String(at), name, code: '', formerCodes: []}));
  const {exact, similar} = searchPatients(list, typed);
  return {exact: exact.map(({name}) => name), similar: similar.map(({name}) => name)};
};

const SPELLINGS = {
  transliteration: [
    ['Lakshmi Iyer', 'Laxmi Aiyar'],
    ['Pooja Chaudhary', 'Puja Chowdhury'],
    ['Deepak Agarwal', 'Dipak Agrawal'],
    ['Sunita Rao', 'Sunitha Rav'],
    ['Mohammed Shaikh', 'Mohd Sheikh'],
    ['Md. Farooq', 'Muhammad Faruk'],
    ['Vikas Banerjee', 'Bikash Bandyopadhyay'],
    ['Jyoti', 'Jothi'],
  ],
  slip: [
    ['Kavita Deshmukh', 'Kavita Deshmulh'],
    ['Kavita Deshmukh', 'Kavtia Deshmukh'],
    ['Kavita Deshmukh', 'Lavita Deshmukh'],
    ['Amit Ramesh Kulkarni', 'Amit Kukarni'],
    ['Amit Ramesh Kulkarni', 'Amit Rameshd Kulkarni'],
  ],
  spacing: [
    ['Ramesh Kumar', 'Rameshkumar'],
    ['Om Prakash Saini', 'Omprakash Saini'],
    ['Ram Avtar', 'Ramavtar'],
    ['Sri Devi Menon', 'Sreedevi Menon'],
    ['Nair Geetha', 'Gita Nayar'],
  ],
  initials: [
    ['K. R. Nair', 'KR Nair'],
    ['Krishnan Raman Nair', 'KR Nair'],
    ['A. K. Singh', 'AK Singh'],
    ['M. S. Rao', 'MS Rao'],
    ['S. Karthik', 'Kartik Subramanian'],
  ],
  titles: [
    ['Geeta Nair', 'Mrs. Geeta Nair'],
    ['Smt Kamla Devi', 'Shrimati Kamala Devi'],
    ['Ramesh Patel', 'Rameshbhai Patel'],
    ['B/O Sita', 'Baby of Seeta'],
  ],
  script: [
    ['Sunita', 'सुनीता'],
    ['Laxmi Singh', 'श्रीमती लक्ष्मी सिंह'],
    ['K R Nair', 'के. आर. नायर'],
    ['Fatima Zaidi', 'फ़ातिमा ज़ैदी'],
    ['Dnyaneshwar Patil', 'ज्ञानेश्वर पाटील'],
    ['Sourav Mondal', 'সৌরভ মণ্ডল'],
    ['Gurpreet Singh', 'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ'],
    ['Hetal Patel', 'હેતલ પટેલ'],
    ['Sunita Mohanty', 'ସୁନୀତା ମହାନ୍ତି'],
    ['Geetha Murugan', 'கீதா முருகன்'],
    ['Venkatesh Reddy', 'వెంకటేష్ రెడ్డి'],
    ['Manjunath Gowda', 'ಮಂಜುನಾಥ್ ಗೌಡ'],
    ['Rajan Nair', 'രാജൻ നായർ'],
  ],
};

test.each(Object.entries(SPELLINGS).flatMap(([kind, pairs]) => pairs.map(pair => [kind, ...pair])))(
  '%s: %s and %s find each other, and no stranger',
  (_kind, one, other) => {
    const found = (name, typed) => Object.values(search([name, 'Zoya Thomas'], typed)).flat();
    expect([found(one, other), found(other, one)]).toEqual([[one], [other]]);
  },
);

test('exact matches are apart from similar names, of which the closest is first', () => {
  const names = ['Sunita R Sarma', 'सुनीता शर्मा', 'Sunitha Sharma', 'Sunita Sharma', 'Anita Verma'];
  expect(search(names, 'Sunita Sharma')).toEqual({
    exact: ['Sunita Sharma'],
    similar: ['सुनीता शर्मा', 'Sunitha Sharma', 'Sunita R Sarma'],
  });
});

test.each(['laxm', 'laxmi', 'laxmi i', 'laxmi iy', 'iyer lax'])('%s finds it on the way', typed => {
  expect(search(['Lakshmi Iyer'], typed).similar).toEqual(['Lakshmi Iyer']);
});

test('an initial needs a word of its own', () => {
  expect(search(['A. P. Singh', 'Surya Pratap Singh'], 'S P Singh').exact).toEqual([
    'Surya Pratap Singh',
  ]);
});

test('initials alone do not make a name similar', () => {
  expect(search(['K. S. Singh'], 'K Santhi').similar).toEqual([]);
});

test('stored sound keys are as they were, or else a migration must empty patient_sound_keys', () => {
  const names = ['Smt. Lakshmi K. Iyer', 'Rameshkumar Yadav', 'मो. इरफ़ान', 'B/O Hema 2'];
  expect(names.map(name => soundKeysOf(readName(name)).join('|'))).toMatchInlineSnapshot(`
    [
      "ar lksn k .|lksn ar k .|lksn k ar .|ar k lksn .",
      "jtp rns knr .|rns knr jtp .|rns jtp knr .|knr jtp rns .|jtp rnsknr .|rnsknr jtp .",
      "arpn nnt .|nnt arpn .",
      "pp hn .|hn pp .",
    ]
  `);
});
