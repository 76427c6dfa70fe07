import {useState} from 'react';

import type {InboxPrescription, InboxView} from '../../../../contract/schemas/pharmacyInbox';
import {useIsSlow} from '../../../shared/ui/useIsSlow';
import {findListed} from '../../cache/useListedRecord';
import {pickShownPages, usePagedSource} from '../../cache/useSource';
import {definePending} from '../../outbox/definePending';
import {usePendingRows} from '../../outbox/usePending';
import {useAppSelector} from '../../redux/hooks';
import {useSavedSearch} from '../patients/useSavedSearch';
import {prescriptionsApi} from './prescriptionsApi';
import {recordSupply} from './prescriptionWrites';
import {usePrescription} from './useHistory';

/** The event stream takes 35 seconds to notice a silent line, which is too long at a counter. */
const CHECK_EVERY_MS = 3000;

const pendingInInbox = definePending<InboxPrescription>(({update}) => [
  update(
    recordSupply,
    ({input}, {id, status}) =>
      id === input.id && status !== 'cancelled' && {status: input.supply.status ?? status},
  ),
]);

const useInboxPages = (filter: {view: InboxView; q?: string}, skip?: boolean) =>
  usePagedSource(
    prescriptionsApi.usePharmacyInboxInfiniteQuery(filter, {
      selectFromResult: pickShownPages,
      skip,
    }),
  );

export const usePharmacyInbox = (view: InboxView, q?: string) => {
  const source = useSavedSearch(q, useInboxPages({view, q}), useInboxPages({view}, !q));
  const rows = usePendingRows(pendingInInbox, source.items);
  return {...source, items: source.items && rows};
};

/** `isUnchecked` is set whenever the server has not vouched for it in the last few seconds. */
export const useCounterPrescription = (id: string) => {
  const [wasRefused, setWasRefused] = useState(false);
  const {data, isFetching, ...source} = usePrescription(id, {
    refetchOnMountOrArgChange: true,
    // Each refusal goes in the clinic's audit log.
    pollingInterval: wasRefused ? 0 : CHECK_EVERY_MS,
  });
  const isRefused = source.problem?.code === 'access_denied';
  if (isRefused !== wasRefused) {
    setWasRefused(isRefused);
  }
  const isUnchecked = useIsSlow(isFetching) || source.isOffline || Boolean(source.problem);
  const listed = useAppSelector(state =>
    findListed<InboxPrescription>(state, [prescriptionsApi.endpoints.pharmacyInbox.name], id),
  );
  // A copy that was saved while it was open is older than its row in Done.
  const isClosedSince = data?.status === 'sent' && listed?.closedAt;
  return {...source, isUnchecked, data: isClosedSince ? {...data, status: listed.status} : data};
};
