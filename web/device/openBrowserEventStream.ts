import {EventSourceParserStream} from 'eventsource-parser/stream';

import {HEARTBEAT_EVENT} from '../../contract/schemas/events';
import type {EventStreamOptions, OpenEventStream} from '../../src/shared/device/eventStream';

/** Resolves with the status of a refusal, or with null once the stream ends. */
const listen = async (options: EventStreamOptions, signal: AbortSignal) => {
  // The browser's own EventSource cannot send a bearer header.
  const response = await fetch(options.path, {
    headers: {Accept: 'text/event-stream', Authorization: `Bearer ${options.token}`},
    cache: 'no-store',
    signal,
  });
  if (!response.ok || !response.body) {
    return response.status;
  }
  options.onOpen();

  const reader = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();
  for (let next = await reader.read(); !next.done && !signal.aborted; next = await reader.read()) {
    const {event: type = 'message', data} = next.value;
    if (type === HEARTBEAT_EVENT) {
      options.onHeartbeat();
    } else if (options.eventTypes.includes(type)) {
      options.onMessage({type, data});
    }
  }
  return null;
};

export const openBrowserEventStream: OpenEventStream = options => {
  const connection = new AbortController();
  const finish = (status: number | null) => {
    if (!connection.signal.aborted) {
      connection.abort();
      options.onClose(status);
    }
  };
  listen(options, connection.signal).then(finish, () => finish(null));
  return {close: () => connection.abort()};
};
