import {EventSourceParserStream} from 'eventsource-parser/stream';

import {HEARTBEAT_EVENT} from '../../contract/schemas/events';

/** Opens an event stream and collects what arrives in `events`, as `{type, id}`. */
export const openEvents = async (url, token, path = '/events') => {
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
