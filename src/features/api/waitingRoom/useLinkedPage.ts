import {toRequest} from '../../http/request';
import {usePublicLive} from '../../live/usePublicLive';
import {type Query, useRecordSource} from '../../cache/useSource';

/** A page that is opened by link alone. It stays live until the link ends. */
export const useLinkedPage = <Page>(
  kind: 'tokens' | 'displays',
  key: string,
  query: Query<Page>,
) => {
  const source = useRecordSource(query);
  const hasEnded = source.problem?.code === 'link_ended';
  usePublicLive(
    hasEnded ? null : toRequest(`GET /${kind}/:key/events`, {key}).path,
    source.refresh,
  );
  return {...source, hasEnded};
};
