import type {Food, Quantity, Site} from '../../schemas/directions';
import type {MedicineRoute} from '../../schemas/medicines';
import {formUnitOf, type Product} from '../directions/product';
import {isPieceUnit} from '../directions/schedule';

/** The frequency that each chip types. */
export const TIMINGS = {
  once: 'Once a day',
  twice: 'Twice a day',
  thrice: 'Three times a day',
  fourTimes: 'Four times a day',
  bedtime: 'At bedtime',
  single: 'Single dose',
  alternate: 'On alternate days',
  weekly: 'Once a week',
  monthly: 'Once a month',
};

export type Timing = keyof typeof TIMINGS;

export const HOURS_APART_CHIPS = [2, 4, 6, 8, 12] as const;
export const DAYS_APART_CHIPS: Timing[] = ['alternate', 'weekly', 'monthly'];
/** 1 is Monday. */
export const WEEKDAY_CHIPS = [1, 2, 3, 4, 5, 6, 7] as const;
export const DAILY_MAXIMUM_CHIPS = [1, 2, 3, 4, 6] as const;
export const DURATION_CHIPS_DAYS = [3, 5, 7, 14, 30, 90] as const;
export const INJECTION_ROUTE_CHIPS = [
  'intramuscular',
  'subcutaneous',
  'intradermal',
  'intravenous',
] as const;

const PATTERNS = ['1-0-0', '1-0-1', '1-1-1', '0-0-1'];
const PARTS: Partial<Record<MedicineRoute, Site['part']>> = {
  eye: 'eye',
  ear: 'ear',
  nose: 'nostril',
};

/** Doctors write 1-0-1 for what is swallowed, and "twice a day" for the rest. */
export const dailyChipsOf = ({route}: Product): {patterns: string[]; timings: Timing[]} =>
  route === 'oral'
    ? {patterns: PATTERNS, timings: ['once', 'fourTimes', 'single']}
    : {patterns: [], timings: ['once', 'twice', 'thrice', 'fourTimes', 'bedtime', 'single']};

export const foodChipsOf = ({route}: Product): Food['relation'][] =>
  route === 'oral' || route === 'injection' ? ['after', 'before', 'with', 'emptyStomach'] : [];

export const siteChipsOf = ({route}: Product) => {
  const part = PARTS[route];
  return part ? (['left', 'right', 'both'] as const).map(side => ({part, side})) : [];
};

/** What a doctor may count this product in, the likeliest first. */
export const quantityUnitsOf = (product: Product): [Quantity['unit'], ...Quantity['unit'][]] => {
  const unit = formUnitOf(product);
  if (unit === 'injection') {
    return ['vial', 'ampoule', 'pen'];
  }
  if (isPieceUnit(unit)) {
    return [unit, 'pack'];
  }
  switch (unit) {
    case 'application':
      return ['tube', 'bottle'];
    case 'puff':
      return ['inhaler'];
    case undefined:
      return ['pack', 'bottle', 'tube'];
    default:
      return ['bottle', 'ml'];
  }
};
