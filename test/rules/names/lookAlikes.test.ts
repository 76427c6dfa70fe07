import {expect, test} from 'vitest';

import {birthFrom} from '../../../contract/rules/patients/age';
import {findLookAlikeCandidates} from '../../../contract/rules/patients/lookAlikeCandidates';
import {findLookAlikes} from '../../../contract/rules/patients/lookAlikes';

const TODAY = '2027-01-09';

/** A name, a sex, a birth date or an age, and a phone. */
const person = text => {
  const [name, sex, born, phone] = text.split(',');
  const birth = born?.includes('-') ? {dob: born} : {ageYears: born ? Number(born) : null};
  return {id: text, name, sex, phone, ...birthFrom(birth, TODAY)};
};

const offered = (known, typed) =>
  findLookAlikes(
    findLookAlikeCandidates(known.map(person), person(typed)),
    person(typed),
    TODAY,
  ).map(({id}) => id);

test.each([
  ['Sachin Jadhav,m,1990-04-12,A', 'jadhav sachin'],
  ['Sachin Jadhav,m,1990-04-12,A', 'Sachin Jadav,,,A'],
  ['Sachin Jadhav,m,1990-04-12,A', 'S. Jadhav,m,1990-04-12'],
  ['Sachin Jadhav,m,1990-04-12,A', 'Sachin R Jadhav,m,36'],
  ['Sachin Jadhav,m,1990-04-12,A', 'Sachin Jadhav,m,41'],
  ['Sachin Jadhav,m,1990-04-12,A', 'Sachin Jadhav,m,1990-12-04,B'],
  ['Sachin Jadhav,m,1990-04-12,A', 'Sachin Jadhav,f,1990-04-12,A'],
  ['Lakshmi Iyer,f,52,A', 'Laxmi Iyer,f,52,A'],
  ['Lakshmi Iyer,other,52,A', 'Laxmi Iyer,f,52,A'],
  ['Sunita W/O Ram,f,30,A', 'Suneeta W/O Shri Ram Lal,f,31,A'],
  ['Sunita D/O Mohan,f,30,A', 'Sunita W/O Ram,f,31,A'],
  ['Lakshmi Iyer,f,52,A', 'Lakshni Iyer,f,55,A'],
  ['Lakshmi Iyer,f,52,A', 'Laxmi,f,50,A'],
  ['सुनीता देवी,f,45', 'Smt Sunita Devi,f,47'],
  ['Priya Sharma,f,1996-03-20,A', 'Priya Deshpande,f,1996-03-20,A'],
  ['B/O Sita,m,2026-10-02,A', 'Aarav Joshi,m,2026-10-02,A'],
  ['B/O Sita,m,2026-10-02,A', 'Baby of Seeta,m,0.25,A'],
])('%s is offered for %s', (known, typed) => {
  expect(offered([known], typed)).toEqual([known]);
});

test.each([
  ['Sita Joshi,f,26,A', 'B/O Sita Joshi,f,,A'],
  ['Sita Joshi,f,26,A', 'Baby Sita Joshi,f,,A'],
  ['Sita Joshi,f,26,A', 'Riya Sita Joshi,f,,A'],
  ['Sita Joshi,f,26,A', 'Sita Joshi,f,0,A'],
  ['B/O Sita Joshi,f,2026-10-02,A', 'Sita Joshi,f,,A'],
  ['B/O Sita Joshi,f,2026-10-02,A', 'Sita Joshi,f,26,A'],
  ['B/O Sita 1,f,2026-10-02,A', 'B/O Sita 2,f,2026-10-02,A'],
  ['B/O Sita Twin A,f,2026-10-02,A', 'B/O Sita Twin B,f,2026-10-02,A'],
  ['Riya Shah,f,2020-01-15,A', 'Siya Shah,f,2020-01-15,A'],
  ['Rinku Das,m,1999-02-11,A', 'Tinku Das,m,1999-02-11,A'],
  ['Ramesh Patil,m,1980-05-05,A', 'Rajesh Patil,m,1980-05-05,A'],
  ['Nandan Rao,m,2020-01-15,A', 'Nandana Rao,f,2020-01-15,A'],
  ['Sunita W/O Ram,f,30,A', 'Sunita W/O Shyam,f,31,A'],
  ['Sai Teja,m,2020-01-15,A', 'Sai Charan,m,2020-01-15,A'],
  ['Sachin Jadhav,m,1990-04-12,A', 'Nitin Jadhav,m,1990-04-12,A'],
  ['Sachin Jadhav,m,36,A', 'Meena Sachin Jadhav,f,35,A'],
  ['Sachin Jadhav,m,36,A', 'Mrs Sachin Jadhav,f,35,A'],
  ['Sachin Jadhav,m,1990-04-12,A', 'Sachin Jadhav,m,2015-06-01,A'],
  ['Sachin Jadhav,m,1990-04-12,A', 'Sachin Jadhav,m,1991-07-23,B'],
  ['Sachin Jadhav,m,1990-04-12,A', 'Sachin'],
  ['Sachin Jadhav,m,1990-04-12,A', ',,,A'],
])('%s is not offered for %s', (known, typed) => {
  expect(offered([known], typed)).toEqual([]);
});

test('a common name and an age do not outweigh another phone', () => {
  const namesakes = [20, 30, 45, 60, 70].map(age => `Sunita Devi,f,${age},phone ${age}`);
  expect(offered(namesakes, 'Sunita Devi,f,45,B')).toEqual([]);
  expect(offered(namesakes, 'Sunita Devi,f,45')).toEqual([namesakes[2]]);
  expect(offered([namesakes[2]], 'Sunita Devi,f,45,B')).toEqual([namesakes[2]]);
});
