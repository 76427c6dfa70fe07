import accounts from './accounts.json';
import appointments from './appointments.json';
import bills from './bills.json';
import centres from './centres.json';
import common from './common.json';
import exporting from './exports.json';
import followUps from './followUps.json';
import imports from './imports.json';
import medicines from './medicines.json';
import patients from './patients.json';
import prescribing from './prescribing.json';
import queue from './queue.json';
import sending from './sending.json';

/** The English message for each validation error and refusal, by code. */
export const PROBLEMS = {
  ...common,
  ...accounts,
  ...patients,
  ...queue,
  ...imports,
  ...medicines,
  ...prescribing,
  ...bills,
  ...centres,
  ...exporting,
  ...followUps,
  ...appointments,
  ...sending,
};

export type ProblemCode = keyof typeof PROBLEMS;
export type ProblemValues = Record<string, string | number>;
export type Problem = {code: ProblemCode; values?: ProblemValues};

export const isProblemCode = (text: string): text is ProblemCode => Object.hasOwn(PROBLEMS, text);

/** A schema's error message. Form libraries pass only a string on, so any limit is appended. */
export const problem = (code: ProblemCode, limit?: number | bigint) =>
  limit === undefined ? code : `${code}:${limit}`;

export const readProblem = (message: string): Problem => {
  const [code = '', limit] = message.split(':');
  if (!isProblemCode(code)) {
    return {code: 'invalid'};
  }
  return limit === undefined ? {code} : {code, values: {limit}};
};

export const describeProblem = ({code, values = {}}: Problem) =>
  PROBLEMS[code].replace(/{{(\w+)}}/g, (_match, name: string) => String(values[name]));
