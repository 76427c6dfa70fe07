import {createRoot} from 'react-dom/client';

import {LinkApp, type LinkAppProps} from '../../src/app/LinkApp';
import {translator} from '../../src/features/localisation/translator';
import {createBasicDevice} from '../device/createBasicDevice';
import {fillFlexGaps} from './fillFlexGaps';

/** Nobody attends a TV, so after a fault the page fetches itself afresh. */
const RELOAD_MS = 10_000;

export const showPage = (link: Omit<LinkAppProps, 'device' | 'onOpenApp'>) => {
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
  createRoot(root, {onUncaughtError}).render(
    <LinkApp
      {...link}
      device={createBasicDevice()}
      onOpenApp={() => window.location.assign('/app/')}
    />,
  );
};
