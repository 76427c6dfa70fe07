import {useAppAsLinkHost} from '../../features/api/waitingRoom/useAppAsLinkHost';
import type {RouteProps} from '../../features/navigation/routes';
import {TokenPage} from '../../widgets/waitingRoom/TokenPage';

export const TokenLinkScreen = ({route: {params}, navigation}: RouteProps<'TokenLink'>) => (
  <TokenPage
    key={params.key}
    host={useAppAsLinkHost()}
    linkKey={params.key}
    onOpenApp={() => navigation.goBack()}
  />
);
