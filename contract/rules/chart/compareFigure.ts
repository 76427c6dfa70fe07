import type {Comparator} from '../../schemas/chartKnowledge';

/** A measured number. With a comparator, as in `<5`, the true value lies somewhere beyond it. */
export type Figure = {number: number; comparator?: Comparator | null};

/** Whether the figure is certainly on that side of the threshold. */
export const isCertainly = ({number, comparator}: Figure, side: Comparator, threshold?: number) => {
  if (threshold === undefined || (comparator && comparator[0] !== side[0])) {
    return false;
  }
  if (number === threshold) {
    return side.endsWith('=') || comparator === side;
  }
  return side.startsWith('<') ? number < threshold : number > threshold;
};
