import {on} from 'node:events';

import {isProblemCode} from '../../../../contract/problems/problems';
import {Refusal} from '../refusals/Refusal';
import type {ChildMessage, Task} from './messages';

const send = (message: ChildMessage) => process.send?.(message);

const toFailure = (error: unknown) =>
  error instanceof Refusal && isProblemCode(error.body.code)
    ? {refusal: {status: error.status, code: error.body.code, values: error.body.values}}
    : {error};

/** The child's side of `inChildProcess`. It ends when the server does. */
export const serveTask = async (task: Task) => {
  const inbox = on(process, 'message');
  const callServer = (callback: string) => async (argument: unknown) => {
    send({callback, argument});
    return (await inbox.next()).value[0].result;
  };
  for await (const [{input, callbackNames}] of inbox) {
    const callbacks = callbackNames.map((name: string) => [name, callServer(name)]);
    try {
      send({result: await task(input as never, Object.fromEntries(callbacks) as never)});
    } catch (error) {
      send(toFailure(error));
    }
  }
};
