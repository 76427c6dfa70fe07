import {hash} from '@node-rs/argon2';

import {Refusal} from '../../../shared/refusals/Refusal';

// Below this, a password falls within a million guesses.
const MIN_SCORE = 2;
const CHECKED_LENGTH = 64;
const OBVIOUS_WORDS = [
  'turnwell',
  'clinic',
  'hospital',
  'doctor',
  'reception',
  'pharmacy',
  'admin',
  'india',
];
// As in `Password@123`, which the estimate alone passes.
const USUAL_ENDING = /[\d\p{P}\p{S}]{1,6}$/u;

const loadEstimator = async () => {
  const [{ZxcvbnFactory}, {dictionary, adjacencyGraphs}] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  return new ZxcvbnFactory({dictionary, graphs: adjacencyGraphs, maxLength: CHECKED_LENGTH});
};

// Its lists take 20 MB, so they are loaded when first needed.
let estimator: ReturnType<typeof loadEstimator> | undefined;

const isCommon = async (password: string, email: string) => {
  const zxcvbn = await (estimator ??= loadEstimator());
  const estimate = (text: string) =>
    zxcvbn.check(text, [...OBVIOUS_WORDS, email, ...email.split('@')]);
  const {sequence} = estimate(password.replace(USUAL_ENDING, ''));
  const isOneWord = sequence.length === 1 && sequence[0]?.pattern === 'dictionary';
  return isOneWord || estimate(password).score < MIN_SCORE;
};

export const hashNewPassword = async (password: string, email: string | null) => {
  if (await isCommon(password, email ?? '')) {
    throw new Refusal(400, 'password_common', {field: 'password'});
  }
  return hash(password);
};
