import axios from 'axios';
import {millisecondsInMinute} from 'date-fns/constants';

import type {EventType} from '../../../contract/schemas/events';
import {changeTags} from '../cache/tags';
import {clinicToday} from '../clock/serverTime';
import {toRequest} from '../http/request';
import type {MemberServices} from '../redux/services';
import type {MemberScope} from '../session/memberScope';
import type {Subject} from '../subjects/defineSubject';
import {followChanges, POLL_MS} from './followChanges';
import {hasFailedReads} from './hasFailedReads';

const DAY_CHECK_MS = 5000;
const STREAM = toRequest('GET /events', {include: 'concerns'});

/** Turns events and polls into refetches and purges, as each subject declares. */
export const startLiveUpdates = (
  scope: MemberScope,
  subjects: readonly Subject[],
  {replies, refetcher}: Pick<MemberServices, 'replies' | 'refetcher'>,
) => {
  const {store, device, events, credentials, onClose} = scope;
  const {member, token} = credentials;
  let nextConcerns: string | undefined;
  let pollCount = 0;

  const refreshMissed = (isDue: (subject: Subject) => boolean) => {
    refetcher.refresh(subjects.filter(isDue).map(({tag}) => tag));
    events.emit({type: 'missed'});
  };

  const handleEvent = (type: EventType, id: string, concerns?: string) => {
    const types = subjects.filter(subject => subject.events.includes(type)).map(({tag}) => tag);
    const patientTags = types.flatMap(tag => changeTags(tag, concerns ?? id));
    refetcher.refresh(concerns ? patientTags : [...types, ...patientTags], concerns);
    if (type === 'record.withdrawn') {
      void replies.purge(patientTags);
    }
    events.emit({type, id});
  };

  const stop = followChanges(
    device,
    {name: member.id, path: axios.getUri({url: STREAM.path, params: STREAM.params}), token},
    {
      onEvent: (type, id) => {
        const concerns = nextConcerns;
        nextConcerns = type === 'next.concerns' ? id : undefined;
        if (!nextConcerns) {
          handleEvent(type, id, concerns);
        }
      },
      onGap: () => {
        nextConcerns = undefined;
        refreshMissed(() => true);
      },
      onPoll: () => {
        const isSlowDue = ++pollCount % (millisecondsInMinute / POLL_MS) === 0;
        refreshMissed(
          ({polling}) => isSlowDue || (polling === 'fast' && device.isForeground.get()),
        );
      },
      hasFailedReads: () => hasFailedReads(store.getState()),
    },
  );

  // No event says that a follow-up has become overdue, or that "today" is another day.
  let today = clinicToday(store.getState());
  const dayTimer = setInterval(() => {
    const before = today;
    today = clinicToday(store.getState());
    if (today !== before) {
      refreshMissed(() => true);
    }
  }, DAY_CHECK_MS);

  onClose(() => {
    stop();
    clearInterval(dayTimer);
  });
};
