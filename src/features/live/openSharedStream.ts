import {EVENT_TYPES, type EventType} from '../../../contract/schemas/events';
import type {BasicDevice} from '../../shared/device/device';

export const SILENCE_MS = 35_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;
/** HTTP/1.1 gives a host six connections for all tabs together; half stay free for requests. */
const SLOTS = ['stream-slot/1', 'stream-slot/2', 'stream-slot/3'];

export type StreamMessage = {type: 'opened' | 'alive' | 'lost'} | {type: EventType; id: string};

export type StreamTarget = {
  /** Tabs that give the same name share one stream. */
  name: string;
  path: string;
  token?: string;
};

const stayConnected = (
  device: BasicDevice,
  {path, token = ''}: StreamTarget,
  onMessage: (message: StreamMessage) => void,
) => {
  let stream: {close: () => void} | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;

  const schedule = (step: () => void, ms: number) => {
    clearTimeout(timer);
    timer = setTimeout(step, ms);
  };

  const handleLoss = () => {
    stream?.close();
    // Jitter, so that clients do not all reconnect to a restarted server at once.
    schedule(connect, retryMs * (0.5 + Math.random()));
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    onMessage({type: 'lost'});
  };

  const handleMessage = (message: StreamMessage) => {
    retryMs = FIRST_RETRY_MS;
    schedule(handleLoss, SILENCE_MS);
    onMessage(message);
  };

  const connect = () => {
    stream?.close();
    schedule(handleLoss, SILENCE_MS);
    stream = device.openEventStream({
      path,
      token,
      eventTypes: EVENT_TYPES,
      onOpen: () => handleMessage({type: 'opened'}),
      onHeartbeat: () => handleMessage({type: 'alive'}),
      onMessage: ({type, data}) =>
        handleMessage({type: type as EventType, id: JSON.parse(data).id}),
      onClose: handleLoss,
    });
  };

  // A change of network leaves the old connection dead without closing it.
  const unsubscribe = device.isOnline.subscribe(connect);
  connect();

  return () => {
    unsubscribe();
    clearTimeout(timer);
    stream?.close();
  };
};

/** Waits for this tab's turn and a free slot, then keeps a stream open until it is released. */
export const openSharedStream = (
  device: BasicDevice,
  target: StreamTarget,
  onMessage: (message: StreamMessage) => void,
) => {
  let isWanted = true;
  let disconnect: (() => void) | undefined;
  let unlock = () => {};
  const released = new Promise<void>(resolve => {
    unlock = resolve;
  });

  const takeSlot = async () => {
    if (isWanted && !disconnect) {
      disconnect = stayConnected(device, target, onMessage);
      await released;
    }
  };

  void device.tabs.withLock(`stream/${target.name}`, () => {
    if (isWanted) {
      SLOTS.forEach(slot => device.tabs.withLock(slot, takeSlot));
    }
    return released;
  });

  return () => {
    isWanted = false;
    disconnect?.();
    unlock();
  };
};
