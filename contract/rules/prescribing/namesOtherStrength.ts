import {parseClauses} from '../directions/grammar/parseClauses';

const MOST_PIECES_UNSAID = 2;

/**
 * Whether a line's directions may begin with a strength that the list lacks, as in "dolo 750 bd"
 * or "pan 4 od". Its results are then not the product that was typed.
 */
export const namesOtherStrength = (query: string, directions: string) => {
  const [first] = parseClauses(directions).clauses;
  if (first?.kind !== 'dose' || /\s\d/.test(query)) {
    return false;
  }
  const {most, unit} = first.dose;
  return unit ? ['mg', 'mcg', 'g'].includes(unit) : most > MOST_PIECES_UNSAID;
};
