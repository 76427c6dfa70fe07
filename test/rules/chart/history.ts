import {randomUUID} from 'node:crypto';

import {shiftDate} from '../../../contract/rules/calendar';
import {listCurrentMedicines} from '../../../contract/rules/chart/currentMedicines';
import {safetyKnowledge as knowledge} from '../../../server/src/features/medicines/catalogue';
import {findMedicine, item, TODAY} from '../safety/prescribe';

export const CONTEXT = {today: TODAY, findMedicine, knowledge};

export const ago = days => shiftDate(TODAY, -days);

const dated = days => ({date: ago(days), at: `${ago(days)}T05:00:00Z`});

export const sent = (daysAgo, items, more = {}) => ({
  id: randomUUID(),
  doctorId: 'asha',
  ...dated(daysAgo),
  items: items.map(item),
  ...more,
});

export const noted = (daysAgo, name) => ({
  ...item(name),
  dose: '',
  frequency: '',
  ...dated(daysAgo),
});

export const historyOf = (prescriptions, more = {}) => ({
  prescriptions,
  fromElsewhere: [],
  stops: [],
  ...more,
});

export const currentOf = (prescriptions, more = {}) =>
  listCurrentMedicines(historyOf(prescriptions, more), CONTEXT);

export const chartOf = (facts = {}) => ({sex: 'f', ...facts});

export const lab = (test, value, daysAgo) => ({test, value, takenOn: ago(daysAgo)});
