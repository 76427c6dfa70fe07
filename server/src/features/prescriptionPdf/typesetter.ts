import {createTypesetter} from './createTypesetter';

// The entry of the process that `askTypesetter` starts.

export type TypesetterAnswer = {pdf: Buffer} | {fault: unknown};

const typeset = createTypesetter();

const answer = (sheet: object): TypesetterAnswer => {
  try {
    return {pdf: typeset(sheet)};
  } catch (fault) {
    return {fault};
  }
};

process.on('message', (sheet: object) => process.send?.(answer(sheet)));
