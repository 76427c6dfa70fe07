import type {Device} from '../../shared/device/device';
import {openTabChannel} from './openTabChannel';
import {canLock, type OpenSession} from './savedSession';
import {watchIdle} from './watchIdle';

/** A duplicated tab shares its session, and `endsAt` identifies that session. */
type TabMessage = {type: 'signedOut'} | {type: 'active'; endsAt: string; time: number};

type SessionHandlers = {
  /** There was input in this tab, or in another that shares the session. */
  onActive: (isHere: boolean) => void;
  onNearChange: (isLockNear: boolean) => void;
  onIdle: () => void;
  onSignedOutElsewhere: () => void;
};

/** Follows input and the member's other tabs, and keeps `opened.lastActiveAt` current. */
export const watchSession = (
  device: Device,
  opened: OpenSession,
  {onActive, onNearChange, onIdle, onSignedOutElsewhere}: SessionHandlers,
  signal: AbortSignal,
) => {
  const {member, endsAt} = opened.session;
  const recordActive = (time: number, isHere: boolean) => {
    opened.lastActiveAt = Math.max(time, opened.lastActiveAt);
    onActive(isHere);
  };

  const channel = openTabChannel<TabMessage>(device.tabs, `session/${member?.id}`, message => {
    if (message.type === 'signedOut') {
      onSignedOutElsewhere();
    } else if (message.endsAt === endsAt) {
      recordActive(message.time, false);
      idle?.recordOtherTabInput(message.time);
    }
  });
  signal.addEventListener('abort', channel.close);

  const handleInput = (time: number) => {
    recordActive(time, true);
    channel.post({type: 'active', endsAt, time});
  };
  const {lastActiveAt} = opened;
  const {isForeground} = device;
  const idle = canLock(opened.session)
    ? watchIdle({lastActiveAt, isForeground, onActive: handleInput, onNearChange, onIdle}, signal)
    : undefined;

  return {
    recordInput: () => idle?.recordInput(),
    announceSignOut: () => channel.post({type: 'signedOut'}),
  };
};
