import {EventSourceParserStream} from 'eventsource-parser/stream';

import {HEARTBEAT_EVENT} from '../../contract/schemas/events';
import {EARLIER_EVENTS_PATH} from './earlierEvents';

/** Opens an event stream and collects what arrives in `events`, as `{type, id}`. */
export const openEvents = async (url, token, path = '/events') => {
  // A write is answered before its event arrives, which a stream opened at once could still catch.
  await (await fetch(url + EARLIER_EVENTS_PATH)).text();
  const abort = new AbortController();
  const response = await fetch(url + path, {
    headers: token ? {authorization: `Bearer ${token}`} : {},
    signal: abort.signal,
  });
  const stream = {status: response.status, events: [], isClosed: false, close: () => abort.abort()};

  const read = async () => {
    const messages = response.body
      .pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream());
    for await (const {event: type, data} of messages) {
      if (type !== HEARTBEAT_EVENT) {
        stream.events.push({type, ...JSON.parse(data)});
      }
    }
  };
  const markClosed = () => {
    stream.isClosed = true;
  };
  read().then(markClosed, markClosed);
  return stream;
};
