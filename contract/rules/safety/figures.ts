import type {Ingredient} from '../../schemas/safetyKnowledge';

const ROUNDING_ALLOWANCE = 1.005;
const UNIT_LABELS = {mg: 'mg', mcg: 'mcg', iu: 'IU'};

export const isOver = (amount: number, limit = Infinity) => amount > limit * ROUNDING_ALLOWANCE;

export const reaches = (amount: number, threshold = 0) => !isOver(threshold, amount);

export const showAmount = (amount: number, {unit}: Ingredient) =>
  `${Number(amount.toPrecision(4))} ${UNIT_LABELS[unit]}`;
