import type {LinkHost} from '../../features/api/waitingRoom/linkHost';
import {DisplayBoard} from './DisplayBoard';
import {LinkFrame} from './LinkFrame';
import {TokenHeader} from './TokenHeader';

/** The tokens alone, shown while `LinkPage` downloads. Keep icons and buttons out of it. */
export const LinkPreview = ({host: {firstReply, now}}: {host: LinkHost}) =>
  firstReply && 'doctors' in firstReply ? (
    <DisplayBoard isLive room={firstReply} now={now} />
  ) : (
    <LinkFrame>{firstReply && <TokenHeader page={firstReply} />}</LinkFrame>
  );
