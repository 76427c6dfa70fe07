import {MEASURES, NO_MEASURES} from '../../schemas/measures';
import type {StoredMeasures, Vitals} from '../../schemas/visits';

/** The last value of each measure on that date or since. `readings` are newest first. */
export const latestOfDay = (readings: readonly Vitals[], date: string) => {
  const latest: StoredMeasures = {...NO_MEASURES};
  for (const reading of readings.filter(each => each.date >= date)) {
    for (const measure of MEASURES) {
      latest[measure] ??= reading[measure];
    }
  }
  return latest;
};
