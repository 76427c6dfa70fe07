import {useAppAsLinkHost} from '../../features/api/waitingRoom/useAppAsLinkHost';
import type {RouteProps} from '../../features/navigation/routes';
import {DisplayPage} from '../../widgets/waitingRoom/DisplayPage';

export const DisplayScreen = ({route: {params}}: RouteProps<'Display'>) => (
  <DisplayPage key={params.key} host={useAppAsLinkHost()} linkKey={params.key} />
);
