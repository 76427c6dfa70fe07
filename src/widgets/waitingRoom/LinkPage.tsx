import type {LinkHost, LinkKind} from '../../features/api/waitingRoom/linkHost';
import {DisplayPage} from './DisplayPage';
import {TokenPage} from './TokenPage';

export type LinkPageProps = {
  host: LinkHost;
  kind: LinkKind;
  linkKey: string;
  onOpenApp: () => void;
};

export const LinkPage = ({kind, onOpenApp, ...link}: LinkPageProps) =>
  kind === 'tokens' ? <TokenPage {...link} onOpenApp={onOpenApp} /> : <DisplayPage {...link} />;
