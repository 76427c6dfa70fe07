import fc from 'fast-check';
import {expect, test} from 'vitest';

import {listCurrentMedicines} from '../../../contract/rules/chart/currentMedicines';
import {sinceSummary} from '../../../contract/rules/chart/medicineHistory';
import {summariseHistory} from '../../../contract/rules/chart/summariseHistory';
import {CONTEXT, historyOf, noted, sent} from './history';

const anyItem = fc.constantFrom(
  'Warfarin 5 mg; 1 tablet; OD; 30',
  'Telmisartan 40 mg tablet; 1 tablet; OD; 30',
  'Telmisartan 80 mg tablet; 1 tablet; OD; 90',
  'Prednisolone 5 mg; 1 tablet; OD; 30',
  'Prednisolone 5 mg; 1 tablet; OD; 5',
  'Prednisolone 20 mg; 1 tablet; OD; 14',
  'Paracetamol 500 mg; 1 tablet; TDS; 20',
);

const anyChange = fc.record({
  kind: fc.constantFrom('prescriptions', 'prescriptions', 'fromElsewhere', 'stops'),
  items: fc.uniqueArray(anyItem, {minLength: 1, maxLength: 3}),
  daysAgo: fc.nat(150),
});

test('a history that is summarised at every change gives the same medicines as the whole', () =>
  fc.assert(
    fc.property(fc.uniqueArray(anyChange, {selector: each => each.daysAgo}), changes => {
      const whole = historyOf([]);
      let short = historyOf([]);
      for (const {kind, items, daysAgo} of changes.toSorted((a, b) => b.daysAgo - a.daysAgo)) {
        const change = kind === 'prescriptions' ? sent(daysAgo, items) : noted(daysAgo, items[0]);
        whole[kind].push(change);
        short[kind].push(change);
        short = sinceSummary({...short, summary: summariseHistory(short, CONTEXT)});
      }
      expect(short.prescriptions.length).toBeLessThan(2);
      expect(listCurrentMedicines(short, CONTEXT)).toEqual(listCurrentMedicines(whole, CONTEXT));
    }),
    {seed: 1},
  ));
