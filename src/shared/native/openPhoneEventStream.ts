import EventSource from 'react-native-sse';

import {HEARTBEAT_EVENT} from '../../../contract/schemas/events';
import type {EventStreamOptions} from '../device/eventStream';

/** The request keeps all that it has received, so a long-lived stream is ended to free it. */
const EVENTS_PER_CONNECTION = 2000;

export const openPhoneEventStream = (serverUrl: string, options: EventStreamOptions) => {
  let state: 'new' | 'started' | 'closed' = 'new';
  let eventCount = 0;

  // The library's only sign that the server ended a stream is that it opens another.
  class SingleConnection extends EventSource<string> {
    override open() {
      if (state === 'new') {
        state = 'started';
        super.open();
      } else {
        finish(null);
      }
    }
  }

  const source = new SingleConnection(`${serverUrl}${options.path}`, {
    headers: {Authorization: `Bearer ${options.token}`},
    timeoutBeforeConnection: 0,
    pollingInterval: 1,
    lineEndingCharacter: '\n',
  });

  const close = () => {
    state = 'closed';
    source.removeAllEventListeners();
    source.close();
  };

  const finish = (status: number | null) => {
    if (state !== 'closed') {
      close();
      options.onClose(status);
    }
  };

  const listen = (type: string, report: (data: string) => void) =>
    source.addEventListener(type, event => {
      report(('data' in event && event.data) || '');
      if (++eventCount >= EVENTS_PER_CONNECTION) {
        finish(null);
      }
    });

  source.addEventListener('open', () => options.onOpen());
  source.addEventListener('error', event =>
    finish('xhrStatus' in event && event.xhrStatus >= 400 ? event.xhrStatus : null),
  );
  listen(HEARTBEAT_EVENT, () => options.onHeartbeat());
  options.eventTypes.forEach(type => listen(type, data => options.onMessage({type, data})));

  return {close};
};
