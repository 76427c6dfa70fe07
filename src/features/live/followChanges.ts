import type {EventType} from '../../../contract/schemas/events';
import type {BasicDevice} from '../../shared/device/device';
import {openTabChannel} from '../session/openTabChannel';
import {openSharedStream, SILENCE_MS} from './openSharedStream';
import type {StreamMessage, StreamTarget} from './openSharedStream';

export const POLL_MS = 10_000;

type ChangeHandlers = {
  onEvent: (type: EventType, id: string) => void;
  /** Events may have been missed: the stream has opened, or the app has come back into view. */
  onGap: () => void;
  /** Every ten seconds while the stream is down, or while `hasFailedReads`. */
  onPoll: () => void;
  hasFailedReads: () => boolean;
};

/** Keeps a stream connected, and polls while it is not. Returns a function that stops both. */
export const followChanges = (
  device: BasicDevice,
  target: StreamTarget,
  handlers: ChangeHandlers,
) => {
  let lastMessageAt: number | undefined;
  let tickedAt = Date.now();
  let isLost = false;
  let release: (() => void) | undefined;

  const handleMessage = (message: StreamMessage) => {
    const wasLost = isLost;
    isLost = message.type === 'lost';
    lastMessageAt = isLost ? undefined : Date.now();
    if ('id' in message) {
      handlers.onEvent(message.type, message.id);
    } else if (message.type === 'opened') {
      handlers.onGap();
    } else if (isLost && !wasLost) {
      handlers.onPoll();
    }
  };

  const channel = openTabChannel(device.tabs, `stream/${target.name}`, handleMessage);

  const restart = () => {
    release?.();
    release = lastMessageAt = undefined;
    if (device.isForeground.get()) {
      release = openSharedStream(device, target, message => {
        channel.post(message);
        handleMessage(message);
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
    if (
      lastMessageAt === undefined ||
      now - lastMessageAt > SILENCE_MS ||
      handlers.hasFailedReads()
    ) {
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
