import {accountApi} from '../api/accounts/accountApi';
import {type KeptReads, keep} from './keep';

export const accountReads: KeptReads = () => [keep(accountApi.endpoints.session, undefined)];
