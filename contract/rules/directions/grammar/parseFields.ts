import type {TypedDirections} from '../../../schemas/prescriptions';
import {remember} from '../../medicines/remember';
import {isPlainAdvice} from './isPlainAdvice';
import {isWhollyRead, parseClauses} from './parseClauses';
import {parseInstructions} from './parseInstructions';
import {tokenise} from './tokenise';

/** "Apply over the knee" names a place that no list could hold. */
const parseDose = remember(text => {
  const [, apply = '', place] = /^(apply) ((?:on|over|to) .+)$/i.exec(text) ?? [];
  return place && !isWhollyRead(text) && isPlainAdvice(place)
    ? {clauses: parseClauses(apply).clauses.concat({kind: 'advice', text: place}), rest: ''}
    : parseClauses(text);
});

/** "101", "1 0 1" and "ON" are frequencies only where they fill the field. */
const parseFrequency = remember(text => {
  const tokens = tokenise(text);
  const joined = tokens.join('');
  const isPattern =
    tokens.length === 1
      ? /^([01]{3}|[0-2](,[0-2]){2}|[0-2](\.[0-2]){2})$/.test(joined)
      : /^[0-2]( [0-2]){2,3}$/.test(tokens.join(' '));
  if (isPattern) {
    return parseClauses([...joined.replace(/[,.]/g, '')].join('-'));
  }
  return parseClauses(joined === 'on' ? 'at night' : text);
});

/** The clauses of each typed field, and the first words that were not understood. */
export const parseFields = ({
  dose,
  frequency,
  instructions = '',
}: Pick<TypedDirections, 'dose' | 'frequency'> & {instructions?: string}) => {
  const parsed = [parseDose(dose), parseFrequency(frequency), parseInstructions(instructions)];
  return {
    fields: parsed.map(({clauses}) => clauses),
    unknownWords: parsed.find(({rest}) => rest)?.rest,
  };
};
