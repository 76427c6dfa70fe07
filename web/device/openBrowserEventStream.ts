import {createParser} from 'eventsource-parser';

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

  const parser = createParser({
    onEvent: ({event: type = 'message', data}) => {
      if (signal.aborted) {
        return;
      }
      if (type === HEARTBEAT_EVENT) {
        options.onHeartbeat();
      } else if (options.eventTypes.includes(type)) {
        options.onMessage({type, data});
      }
    },
  });
  // Read by hand, since the oldest browsers that open a token link cannot pipe a stream.
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    parser.feed(decoder.decode(next.value, {stream: true}));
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
