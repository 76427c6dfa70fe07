import type {Device} from '../../shared/device/device';
import {openTabChannel} from './openTabChannel';
import {reportActivity} from './reportActivity';
import {canLock, type OpenSession} from './savedSession';
import {watchIdle} from './watchIdle';

/** A duplicated tab shares its session, and `endsAt` identifies that session. */
type TabMessage = {type: 'signedOut'} | {type: 'active'; endsAt: string; time: number};

type SessionHandlers = {
  /** There was input in this tab, or in another that shares the session. */
  onActive: () => void;
  /** Tells the server when there was last input. */
  ping: (activeAt: number) => void;
  onNearChange: (isLockNear: boolean) => void;
  onIdle: () => void;
  onSignedOutElsewhere: () => void;
};

/** Follows input and the member's other tabs, and keeps `opened.lastActiveAt` current. */
export const watchSession = (
  device: Device,
  opened: OpenSession,
  {onActive, ping, onNearChange, onIdle, onSignedOutElsewhere}: SessionHandlers,
  signal: AbortSignal,
) => {
  const {member, endsAt} = opened.session;
  const recordActive = (time: number) => {
    opened.lastActiveAt = Math.max(time, opened.lastActiveAt);
    onActive();
  };

  const channel = openTabChannel<TabMessage>(device.tabs, `session/${member?.id}`, message => {
    if (message.type === 'signedOut') {
      onSignedOutElsewhere();
    } else if (message.endsAt === endsAt) {
      recordActive(message.time);
      idle?.recordOtherTabInput(message.time);
    }
  });
  signal.addEventListener('abort', channel.close);

  const {isForeground} = device;
  const reporter = reportActivity({isForeground, ping}, signal);
  const handleInput = (time: number) => {
    recordActive(time);
    reporter.recordInput(time);
    channel.post({type: 'active', endsAt, time});
  };
  const {lastActiveAt} = opened;
  const idle = canLock(opened.session)
    ? watchIdle({lastActiveAt, isForeground, onActive: handleInput, onNearChange, onIdle}, signal)
    : undefined;

  return {
    recordInput: () => idle?.recordInput(),
    recordWrite: reporter.recordWrite,
    announceSignOut: () => channel.post({type: 'signedOut'}),
  };
};
