import type {EventType} from '../../../contract/schemas/events';
import type {Device} from '../../shared/device/device';
import {openTabChannel} from '../session/openTabChannel';
import {openSharedStream, SILENCE_MS} from './openSharedStream';
import type {StreamMessage, StreamTarget} from './openSharedStream';

export const POLL_MS = 10_000;

type ChangeHandlers = {
  onEvent: (type: EventType, id: string) => void;
  /** Events may have been missed: the stream has opened, or the app has come back into view. */
  onGap: () => void;
  /** Every ten seconds while no stream is heard, or while `hasFailedReads`. */
  onPoll: () => void;
  hasFailedReads: () => boolean;
};

/** Follows a stream through cuts, silence and sleep, and polls meanwhile. Returns its stop. */
export const followChanges = (device: Device, target: StreamTarget, handlers: ChangeHandlers) => {
  let heardAt: number | undefined;
  let tickedAt = Date.now();
  let isLost = false;
  let release: (() => void) | undefined;

  const hear = (news: StreamMessage) => {
    const wasLost = isLost;
    isLost = news.type === 'lost';
    heardAt = isLost ? undefined : Date.now();
    if ('id' in news) {
      handlers.onEvent(news.type, news.id);
    } else if (news.type === 'opened') {
      handlers.onGap();
    } else if (isLost && !wasLost) {
      handlers.onPoll();
    }
  };

  const channel = openTabChannel(device.tabs, `stream/${target.name}`, hear);

  const restart = () => {
    release?.();
    release = heardAt = undefined;
    if (device.isForeground.get()) {
      release = openSharedStream(device, target, news => {
        channel.tell(news);
        hear(news);
      });
    }
  };

  const timer = setInterval(() => {
    const now = Date.now();
    const hasSlept = now - tickedAt > SILENCE_MS;
    tickedAt = now;
    if (hasSlept) {
      restart();
    }
    if (heardAt === undefined || now - heardAt > SILENCE_MS || handlers.hasFailedReads()) {
      handlers.onPoll();
    }
  }, POLL_MS);

  const unsubscribe = device.isForeground.subscribe(isForeground => {
    restart();
    if (isForeground) {
      handlers.onGap();
    }
  });
  restart();

  return () => {
    clearInterval(timer);
    unsubscribe();
    channel.close();
    release?.();
  };
};
