import {randomUUID} from 'node:crypto';

import {shiftDate} from '../../contract/rules/calendar';

const GIVEN_NAMES = {
  f: 'Aditi Bhavna Chitra Gauri Jyoti Madhuri Nasreen Pallavi Shalini Usha'.split(' '),
  m: 'Abhay Dinesh Girish Javed Mahesh Omkar Prakash Tushar Vivek Yogesh'.split(' '),
};
const FAMILY_NAMES =
  `Agarwal Apte Bapat Bhide Dixit Fernandes Ghosh Hegde Inamdar Iyer Kale Karnik Lele
  Mane Naik Oak Paranjape Rane Sane Sawant Shetty Tambe Thakur Vaidya Wagh`.split(/\s+/);

/** Five hundred ordinary patients, who fill the clinic's past days. */
export const listBackgroundPatients = (today: string) =>
  FAMILY_NAMES.flatMap(family =>
    (['f', 'm'] as const).flatMap(sex =>
      GIVEN_NAMES[sex].map(given => ({name: `${given} ${family}`, sex})),
    ),
  ).map((person, index) => ({
    ...person,
    id: randomUUID(),
    dob: shiftDate(today, -2000 - ((index * 7919) % 26_000)),
    phone: `+91900000${1000 + index}`,
    allergiesAsked: true,
  }));
