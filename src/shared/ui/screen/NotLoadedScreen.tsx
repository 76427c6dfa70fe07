import type {LoadState} from '../lists/listSource';
import {NotLoaded} from '../lists/NotLoaded';
import {Screen} from './Screen';

export const NotLoadedScreen = ({title, source}: {title: string; source: LoadState}) => (
  <Screen title={title}>
    <NotLoaded source={source} />
  </Screen>
);
