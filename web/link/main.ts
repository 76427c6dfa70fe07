import {hideLinkSecret, LINK_PAGE, revealLinkSecret} from '../../contract/privateAddresses';
import {linkPath} from '../../src/features/api/waitingRoom/linkHost';
import {isBrowserTooOld} from '../isBrowserTooOld';
import {reloadOnNewLink} from '../reloadOnNewLink';
import {createLinkReader} from './createLinkReader';

const RETRY_MS = 5000;

const {history, location} = window;
const address = revealLinkSecret(location.pathname + location.hash);
const [linkKey] = address.replace(LINK_PAGE, '').split('/');
const kind = address.startsWith('/app/t/') ? 'tokens' : 'displays';

if (linkKey) {
  history.replaceState(null, '', hideLinkSecret(address));
  reloadOnNewLink();
  // This file is small, so the answer arrives while the page's code is still on its way.
  const reader = createLinkReader(linkPath(kind, linkKey));
  import('./showPage')
    .then(({showPage}) => showPage({kind, linkKey, ...reader}))
    .catch(() => setTimeout(() => isBrowserTooOld() || location.reload(), RETRY_MS));
} else {
  location.replace('/app/');
}
