import {createRoot} from 'react-dom/client';
import * as z from 'zod';

import {App} from '../App';
import {translator} from '../src/features/localisation/translator';
import {createBrowserDevice} from './device/createBrowserDevice';
import {InsecureAddress} from './InsecureAddress';
import {keepSheetsUnscrolled} from './keepSheetsUnscrolled';
import {listenForControlKeys} from './listenForControlKeys';
import {listenForShortcuts} from './listenForShortcuts';
import {moveFocusBetweenLayers} from './moveFocusBetweenLayers';
import {moveFocusBetweenScreens} from './moveFocusBetweenScreens';
import {submitSheetsOnEnter} from './submitSheetsOnEnter';

// Zod would try `new Function`, which the content security policy refuses and reports.
z.config({jitless: true});
keepSheetsUnscrolled();
listenForControlKeys();
listenForShortcuts();
moveFocusBetweenLayers();
moveFocusBetweenScreens();
submitSheetsOnEnter();
// Two links can differ only in their fragments, and a browser then loads nothing by itself.
window.addEventListener('hashchange', ({newURL}) => {
  window.history.replaceState(null, '', newURL);
  window.location.reload();
});
translator.on('languageChanged', language => {
  document.documentElement.lang = language;
});

// A token link and a display save no work.
const Root =
  window.isSecureContext || /^\/app\/(t|display)\//.test(window.location.pathname)
    ? App
    : InsecureAddress;

createRoot(document.getElementById('root')!).render(<Root device={createBrowserDevice()} />);
