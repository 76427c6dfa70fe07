import {useEffect} from 'react';

import type {LinkHost} from '../../features/api/waitingRoom/linkHost';
import {useLinkedPage} from '../../features/api/waitingRoom/useLinkedPage';
import {DisplayBoard} from './DisplayBoard';
import {LinkFrame} from './LinkFrame';
import {LinkUnavailable} from './LinkUnavailable';
import {SoundButton} from './SoundButton';

export const DisplayPage = ({host, linkKey}: {host: LinkHost; linkKey: string}) => {
  const {chime, keepAwake} = host.device;
  const source = useLinkedPage(host, 'displays', linkKey);
  const {hasEnded} = source;
  useEffect(() => (hasEnded ? undefined : keepAwake?.()), [keepAwake, hasEnded]);

  if (!source.data) {
    return (
      <LinkFrame>
        <LinkUnavailable source={source} />
      </LinkFrame>
    );
  }
  const isLive = !source.isOffline && !source.problem;
  return (
    <DisplayBoard
      room={source.data}
      now={host.now}
      isLive={isLive}
      action={chime && <SoundButton chime={chime} />}
      onCall={chime?.play}
    />
  );
};
