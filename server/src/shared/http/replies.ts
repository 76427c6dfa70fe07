import {Refusal} from '../refusals/Refusal';
import {compiled} from './compiled';
import {type Route, WithStatus} from './route';

export type JsonReply = {status: number; body: string | null};

export const toRefusalReply = ({status, body}: Refusal): JsonReply => ({
  status,
  body: JSON.stringify(body),
});

export const toJsonReply = ({reply, status}: Route, result: unknown): JsonReply => {
  if (result instanceof Refusal) {
    return toRefusalReply(result);
  }
  if (typeof reply !== 'object') {
    return {status: status ?? 204, body: null};
  }
  const answer = result instanceof WithStatus ? result : {status: status ?? 200, body: result};
  return {status: answer.status, body: JSON.stringify(compiled(reply).parse(answer.body))};
};

export const jsonResponse = (
  {status, body}: JsonReply | {status: number; body: Buffer<ArrayBuffer> | null},
  headers: Record<string, string> = {},
) =>
  new Response(body, {
    status,
    headers: body === null ? headers : {'content-type': 'application/json', ...headers},
  });
