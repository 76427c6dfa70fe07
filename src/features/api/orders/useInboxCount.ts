import {useMember} from '../../session/useSession';
import {useInboxQuery} from './ordersApi';

export const useInboxCount = () =>
  useInboxQuery({isCentre: useMember()?.role === 'centre'}).data?.count;
