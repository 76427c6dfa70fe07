import {accountApi} from '../api/accounts/accountApi';
import {type KeptReads, keep} from './offlineRead';

export const accountReads: KeptReads = () => [keep(accountApi.endpoints.session, undefined)];
