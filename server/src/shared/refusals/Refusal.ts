import {
  describeProblem,
  type ProblemCode,
  type ProblemValues,
} from '../../../../contract/problems/problems';
import type {RefusalBody} from '../../../../contract/schemas/common';

type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 503;
type RefusalDetails = {field?: string; values?: ProblemValues; [extra: string]: unknown};

export class Refusal extends Error {
  readonly body: RefusalBody;

  constructor(
    readonly status: RefusalStatus,
    code: ProblemCode,
    details: RefusalDetails = {},
  ) {
    super(code);
    this.body = {code, message: describeProblem({code, values: details.values}), ...details};
  }
}

export const accessDenied = () => new Refusal(403, 'access_denied');
export const serverBusy = () => new Refusal(503, 'server_busy');

/** A record that is out of scope and one that does not exist get the same answer. */
export const foundOrDenied = <Row>([row]: Row[]) => {
  if (row === undefined) {
    throw accessDenied();
  }
  return row;
};
