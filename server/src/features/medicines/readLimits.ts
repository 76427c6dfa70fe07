import {listIn, numberIn, readCatalogueFile} from './readCatalogueFile';

/** By ingredient, with the rule for the highest dose first. */
const readIntervals = () => {
  const byIngredient: Record<string, object[]> = {};
  for (const {ingredient = '', ...row} of readCatalogueFile('intervals').sort(
    (a, b) => Number(b.fromDose ?? 0) - Number(a.fromDose ?? 0),
  )) {
    (byIngredient[ingredient] ??= []).push({
      route: row.route,
      fromDose: numberIn(row.fromDose),
      leastDays: numberIn(row.leastDays),
      loadingDays: numberIn(row.loadingDays),
    });
  }
  return byIngredient;
};

const readChildDoses = () =>
  readCatalogueFile('child-doses').map(({ingredients, instructions = '', ...row}) => {
    const [ingredient, ...partners] = listIn(ingredients);
    return {
      ...row,
      ingredient,
      partners,
      instructions,
      fromYears: numberIn(row.fromYears),
      underYears: numberIn(row.underYears),
      perKg: numberIn(row.perKg),
      dose: numberIn(row.dose),
      maxDose: numberIn(row.maxDose),
      days: numberIn(row.days),
    };
  });

export const readLimits = () => {
  const intervals = readIntervals();
  const rows = new Map(readCatalogueFile('dose-limits').map(row => [row.ingredient, row]));
  const childDoses = readChildDoses();
  return (name = '') => ({
    maxDaily: numberIn(rows.get(name)?.maxDaily),
    maxOngoing: numberIn(rows.get(name)?.maxOngoing),
    maxDose: numberIn(rows.get(name)?.maxDose),
    childMaxDailyPerKg: numberIn(rows.get(name)?.childMaxDailyPerKg),
    intervals: intervals[name],
    childDoses: childDoses.filter(({ingredient}) => ingredient === name),
  });
};
