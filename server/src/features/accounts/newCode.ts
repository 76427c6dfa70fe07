import {randomInt} from 'node:crypto';

import {CODE_DIGIT_COUNT} from '../../../../contract/schemas/signIn';

export const newCode = () =>
  String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
