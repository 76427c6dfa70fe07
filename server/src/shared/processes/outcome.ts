import {isProblemCode, type Problem} from '../../../../contract/problems/problems';
import {Refusal} from '../refusals/Refusal';

/** How a child process's work on an uploaded file ended, as plain data for a message. */
export type Outcome<Result> =
  {result: Result} | {fault: unknown} | {refusal: Problem & {status: Refusal['status']}};

export const toOutcome = <Result>(work: Promise<Result>): Promise<Outcome<Result>> =>
  work.then(
    result => ({result}),
    (error: unknown) =>
      error instanceof Refusal && isProblemCode(error.body.code)
        ? {refusal: {status: error.status, code: error.body.code, values: error.body.values}}
        : {fault: error},
  );

export const fromOutcome = <Result>(outcome: Outcome<Result>) => {
  if ('fault' in outcome) {
    throw outcome.fault;
  }
  if ('refusal' in outcome) {
    const {status, code, values} = outcome.refusal;
    throw new Refusal(status, code, {field: 'file', values});
  }
  return outcome.result;
};
