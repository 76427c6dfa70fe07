import type {Audience} from './audiences';
import type {Broadcast} from './listen';

/** Long enough for a device on a slow line to send its next write. */
const HOLD_MS = 1500;

const nameOf = (broadcast: Broadcast) => 'id' in broadcast && `${broadcast.type} ${broadcast.id}`;

/** Holds back an event that `mayRepeat`. Each audience still gets its events in order. */
export const mergeRepeats = (deliver: (broadcast: Broadcast) => void) => {
  const held = new Map<Audience, {broadcast: Broadcast; timer: NodeJS.Timeout}>();

  /** Returns whether `next` has taken the held event's place. */
  const release = (audience: Audience, next?: Broadcast) => {
    const {broadcast, timer} = held.get(audience) ?? {};
    clearTimeout(timer);
    held.delete(audience);
    const isReplaced = broadcast && next && nameOf(broadcast) === nameOf(next);
    if (broadcast && !isReplaced) {
      deliver({...broadcast, to: [audience]});
    }
    return isReplaced;
  };

  return (broadcast: Broadcast) => {
    const replaced = broadcast.to.filter(audience => release(audience, broadcast));
    if (broadcast.type === 'close' || !broadcast.mayRepeat || replaced.length > 0) {
      deliver(broadcast);
      return;
    }
    for (const audience of broadcast.to) {
      held.set(audience, {broadcast, timer: setTimeout(release, HOLD_MS, audience).unref()});
    }
  };
};
