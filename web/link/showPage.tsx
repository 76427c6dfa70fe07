import {createRoot} from 'react-dom/client';

import {LinkApp, type LinkAppProps} from '../../src/app/LinkApp';
import type {LinkReply} from '../../src/features/api/waitingRoom/linkHost';
import {restoreLanguage} from '../../src/features/localisation/languages';
import {translator} from '../../src/features/localisation/translator';
import {LinkPreview} from '../../src/widgets/waitingRoom/LinkPreview';
import {createBasicDevice} from '../device/createBasicDevice';
import type {createLinkReader} from './createLinkReader';
import {fillFlexGaps} from './fillFlexGaps';

/** Nobody attends a TV, so after a fault the page fetches itself afresh. */
const RELOAD_MS = 10_000;

type Link = Pick<LinkAppProps, 'kind' | 'linkKey'> & ReturnType<typeof createLinkReader>;

export const showPage = async ({firstRead, ...link}: Link) => {
  const root = document.getElementById('root')!;
  fillFlexGaps(root);
  translator.on('languageChanged', language => {
    const title = translator.t(link.kind === 'tokens' ? 'token' : 'display.title', {ns: 'wait'});
    document.documentElement.lang = language;
    document.title = `${title} · ${translator.t('appName')}`;
  });

  const onUncaughtError = (error: unknown) => {
    console.error(error);
    setTimeout(() => window.location.reload(), RELOAD_MS);
  };
  const device = createBasicDevice();
  const reactRoot = createRoot(root, {onUncaughtError});
  const show = (Page: LinkAppProps['Page'], firstReply?: LinkReply) =>
    reactRoot.render(
      <LinkApp
        {...link}
        Page={Page}
        device={device}
        firstReply={firstReply}
        onOpenApp={() => window.location.assign('/app/')}
      />,
    );
  const showPreview = async () => {
    const [reply] = await Promise.all([firstRead, restoreLanguage(device)]);
    if (reply) {
      show(LinkPreview, reply);
    }
    return reply;
  };

  const [{LinkPage}, reply] = await Promise.all([
    import('../../src/widgets/waitingRoom/LinkPage'),
    showPreview(),
  ]);
  show(LinkPage, reply);
};
