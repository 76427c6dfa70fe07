import {createListeners} from '../../shared/device/subscriptions';
import {coalesce} from '../clock/coalesce';
import {toRequest} from '../http/request';
import type {Services} from '../redux/services';
import type {PushChannel, PushMessage} from './pushChannel';

/** The same read as the list of notices makes, so the server answers the two once. */
const NEWEST = {...toRequest('GET /notices', undefined), isCopy: true};

/** `seenIds` is missing until the first read, whose notices were there before and raise nothing. */
type Registration = {
  token: string;
  etag?: string;
  seenIds?: Set<string>;
  announcedIds: Set<string>;
};

/** Delivers new notices while the app is open: at once by the event stream, else by the poll. */
export const createStreamPushChannel = (services: Services): PushChannel => {
  const {device, events, session} = services;
  const messages = createListeners<PushMessage>();
  let registration: Registration | undefined;

  const collect = coalesce(async () => {
    const reader = registration;
    if (!reader || reader.token !== session.getToken()) {
      return;
    }
    const {http} = services.member ?? services;
    const reply = await http({...NEWEST, etag: reader.etag, mayBeBatched: true}).catch(
      () => undefined,
    );
    if (reply?.status !== 200 || reader.token !== session.getToken()) {
      return;
    }
    const {items, wantsBanners} = reply.data;
    const {seenIds, announcedIds} = reader;
    reader.etag = reply.etag;
    reader.seenIds = new Set(items.map(({id}) => id));
    items
      .filter(({id, readAt}) => !readAt && (seenIds ? !seenIds.has(id) : announcedIds.has(id)))
      .reverse()
      .forEach(notice => messages.emit({notice, wantsBanner: wantsBanners}));
  });

  events.subscribe(({type, id}) => {
    if (type === 'notice.created' && id && !registration?.seenIds) {
      registration?.announcedIds.add(id);
    }
    if (type === 'notice.created' || type === 'missed') {
      void collect();
    }
  });

  return {
    register: token => {
      registration = {token, announcedIds: new Set()};
      return collect();
    },
    onMessage: messages.subscribe,
    permissionState: device.notifications.getPermission,
  };
};
