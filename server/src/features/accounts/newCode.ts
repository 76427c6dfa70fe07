import {randomInt} from 'node:crypto';

import {CODE_LENGTH} from '../../../../contract/schemas/signIn';

export const newCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
