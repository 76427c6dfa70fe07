import type {AppStore} from '../redux/storeTypes';
import type {Services} from '../redux/services';
import {watchState} from '../redux/watchState';
import type {PushChannel} from './pushChannel';

export const registerOnSignIn = (store: AppStore, {session}: Services, channel: PushChannel) =>
  watchState(
    store,
    state => state.session.member && session.getToken(),
    token => token && channel.register(token),
  );
