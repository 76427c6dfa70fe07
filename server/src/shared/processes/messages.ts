import type {Problem} from '../../../../contract/problems/problems';
import type {Refusal} from '../refusals/Refusal';

/** Runs in a child process. Its input and result are copied; its callbacks run in the server. */
export type Task = (input: never, callbacks: never) => unknown;

export type ChildMessage =
  | {callback: string; argument: unknown}
  | {result: unknown}
  | {refusal: Problem & Pick<Refusal, 'status'>}
  | {error: unknown};
