import {randomUUID} from 'node:crypto';

import {shiftDate} from '../../../contract/rules/calendar';
import {listCurrentMedicines} from '../../../contract/rules/chart/currentMedicines';
import {toClinicMedicine} from '../../../contract/rules/medicines/toClinicMedicine';
import {checkPrescription} from '../../../contract/rules/safety/checkPrescription';
import {
  safetyKnowledge,
  starterById,
  starterMedicines,
} from '../../../server/src/features/medicines/catalogue';

export const TODAY = '2027-03-10';

export const bornYearsAgo = years => shiftDate(TODAY, -Math.ceil(years * 365.25) - 2);

const ownById = new Map();

export const findMedicine = id => starterById.get(id) ?? ownById.get(id);

export const own = (name, composition, fields = {}) => {
  const input = {id: randomUUID(), name, form: 'tablet', composition, ...fields};
  const medicine = toClinicMedicine(input, safetyKnowledge);
  ownById.set(medicine.id, medicine);
  return medicine;
};

export const itemOf = (medicine, changes = {}) => ({
  medicineId: medicine.id,
  name: medicine.name,
  dose: medicine.defaultDose ?? '1 tablet',
  frequency: medicine.defaultFrequency ?? 'OD',
  days: medicine.defaultDays ?? 30,
  instructions: medicine.defaultInstructions ?? '',
  ...changes,
});

/** "name; dose; frequency; days; instructions". A name that starts no product has no known ID. */
export const item = written => {
  if (typeof written !== 'string') {
    return written.medicineId ? written : itemOf(written);
  }
  const [name, dose, frequency, days, instructions] = written.split('; ');
  const medicine = starterMedicines.find(product => `${product.name} `.startsWith(`${name} `));
  const given = Object.entries({dose, frequency, days: Number(days), instructions});
  return itemOf(
    medicine ?? {id: randomUUID(), name},
    Object.fromEntries(given.filter(([, value]) => value)),
  );
};

const takenFrom = (date, items) =>
  listCurrentMedicines(
    {
      prescriptions: [{id: '', doctorId: '', date, at: date, items: items.map(item)}],
      fromElsewhere: [],
      stops: [],
    },
    {today: TODAY, findMedicine, knowledge: safetyKnowledge},
  );

export const prescribe = (
  items,
  {
    age = 45,
    running = [],
    since = '2027-03-09',
    runningCourses,
    chart,
    confirmedBefore,
    ...patient
  } = {},
) => {
  const {warnings, notes} = checkPrescription({
    patient: {dob: `${2027 - age}-01-01`, allergies: [], ...patient},
    today: TODAY,
    items: items.map(item),
    chart,
    confirmedBefore,
    runningCourses: runningCourses ?? takenFrom(since, running),
    findMedicine,
    knowledge: safetyKnowledge,
  });
  return {warnings, notes};
};

export const kindsOf = ({warnings}) => [...new Set(warnings.map(({kind}) => kind))];
export const rulesOf = findings => findings.map(({rule}) => rule);
