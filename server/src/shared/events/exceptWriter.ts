import type {Call} from '../http/call';
import {wasQueued} from '../time/readDoneAt';
import {toSession} from './audiences';
import type {Changed} from './changed';

/** For a write that the app shows whole from its own send queue. */
export const exceptWriter = ({http, actor}: Call, changed: Changed): Changed =>
  wasQueued(http) ? {...changed, except: toSession(actor.sessionId)} : changed;
