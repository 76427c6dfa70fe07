import {useLinkedPage} from '../../features/api/waitingRoom/useLinkedPage';
import {useDisplayQuery} from '../../features/api/waitingRoom/waitingRoomApi';
import {useNow} from '../../features/clock/useClock';
import type {RouteProps} from '../../features/navigation/routes';
import {useDevice} from '../../shared/device/useDevice';
import {DisplayBoard} from '../../widgets/waitingRoom/DisplayBoard';
import {LinkUnavailable} from '../../widgets/waitingRoom/LinkUnavailable';

export const DisplayScreen = ({route: {params}}: RouteProps<'Display'>) => {
  const {chime} = useDevice();
  const now = useNow();
  const source = useLinkedPage('displays', params.key, useDisplayQuery({key: params.key}));

  if (!source.data) {
    return <LinkUnavailable source={source} />;
  }
  const isLive = !source.isOffline && !source.problem;
  return <DisplayBoard room={source.data} now={now} isLive={isLive} chime={chime} />;
};
