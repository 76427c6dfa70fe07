import type {LabKnowledge} from '../../schemas/chartKnowledge';
import type {LabValue} from '../../schemas/labValues';
import type {Patient} from '../../schemas/patients';
import {egfrOf} from './egfr';
import {findLabTest} from './labTests';
import {type Person, readLabValue, toUsualRange, type TypedLabValue} from './readLabValue';

export type JudgedLabValue = Pick<LabValue, 'flag' | 'egfr' | 'reading'>;

/** Never stored, so that it follows a corrected birth date or sex. */
export const judgeLabValue = (
  typed: TypedLabValue & {takenOn: string},
  person: Person,
  knowledge: LabKnowledge,
): JudgedLabValue => {
  const read = readLabValue(typed, person, typed.takenOn, knowledge);
  const {flag, standard, ...reading} = read;
  const test = findLabTest(typed.test, knowledge);
  const unit = test?.units.find(each => each.unit === read.unit);
  const range = read.range && unit ? toUsualRange(read.range, unit) : null;
  return {
    flag,
    egfr: egfrOf(read, person, typed.takenOn),
    reading: {
      ...reading,
      nameHi: test?.nameHi ?? read.name,
      loinc: test?.loinc ?? null,
      standard: standard && {...standard, range},
    },
  };
};

/** Which way a figure is out of range. A result in words, such as "positive", has no side. */
export const sideOf = ({flag, reading: {number, range}}: JudgedLabValue) => {
  if (number === null || !flag || flag === 'normal') {
    return null;
  }
  if (flag === 'critical') {
    return number <= (range?.low ?? -Infinity) ? 'low' : 'high';
  }
  return flag;
};

export const findTakenOnProblem = (
  takenOn: string,
  {dob, dobIsEstimate}: Pick<Patient, 'dob' | 'dobIsEstimate'>,
  today: string,
) => {
  if (takenOn > today) {
    return 'taken_in_future';
  }
  return takenOn < dob && !dobIsEstimate ? 'taken_before_birth' : undefined;
};
