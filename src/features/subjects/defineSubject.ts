import type {EndpointDefinitions} from '@reduxjs/toolkit/query';

import type {Role} from '../../../contract/schemas/accounts';
import type {EventType} from '../../../contract/schemas/events';
import {api} from '../cache/api';
import type {TagType} from '../cache/tags';
import type {LiveEvent} from '../redux/services';
import type {RootState} from '../redux/storeTypes';
import {createReadBuilder} from './createReadBuilder';
import type {AllowedFor, OfflineRead} from './offlineRead';
import {registerReads} from './saveRead';

type OfflineReads = {[Each in Role]?: OfflineRead<Each>[]};
/** `heard` is the events that are being refetched for at this moment. */
type Situation = [patientIds: string[], state: RootState, heard: readonly LiveEvent[]];
type ReadDefinitions = Record<string, EndpointDefinitions[string] & AllowedFor<never>>;
type DefineReads<Reads> = (builder: ReturnType<typeof createReadBuilder>) => Reads;

export type Subject<Type extends TagType = TagType> = {
  tag: Type;
  /** The server's events that make its reads stale. */
  events: readonly EventType[];
  /** With no event stream: every ten seconds, or once a minute. */
  polling: 'fast' | 'slow';
  listOfflineReads: (...situation: Situation) => OfflineReads | undefined;
};

const injectReads = <Reads extends ReadDefinitions>(tag: TagType, reads: DefineReads<Reads>) => {
  api.enhanceEndpoints({addTagTypes: [tag]});
  const injected = api.injectEndpoints({
    endpoints: build => registerReads(reads(createReadBuilder(build, tag))),
  });
  return injected as typeof injected & {
    endpoints: {[Key in keyof Reads]: Pick<Reads[Key], 'allowedFor'>};
  };
};

type Endpoints<Reads extends ReadDefinitions> = ReturnType<typeof injectReads<Reads>>['endpoints'];

type Declaration<Type extends TagType, Reads extends ReadDefinitions, Pending> = Omit<
  Subject<Type>,
  'listOfflineReads'
> & {
  reads: DefineReads<Reads>;
  /** What each role needs offline. The IDs are of the patients in a doctor's own queue, in order. */
  offline: ((reads: Endpoints<Reads>, ...situation: Situation) => OfflineReads) | null;
  /** How queued writes change its list, from `definePending`. */
  pending: Pending;
};

/** Returns the subject's RTK Query endpoints and hooks, with its declaration. */
export const defineSubject = <Type extends TagType, Reads extends ReadDefinitions, Pending>({
  reads,
  offline,
  ...subject
}: Declaration<Type, Reads, Pending>) => {
  const injected = injectReads(subject.tag, reads);
  return {
    ...injected,
    ...subject,
    listOfflineReads: (...situation: Situation) =>
      offline?.(injected.endpoints as Endpoints<Reads>, ...situation),
  };
};
