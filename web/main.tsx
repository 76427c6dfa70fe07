import {createRoot} from 'react-dom/client';
import * as z from 'zod';

import {App} from '../App';
import {translator} from '../src/features/localisation/translator';
import {clearCaretOnPress} from './clearCaretOnPress';
import {createBrowserDevice} from './device/createBrowserDevice';
import {ignoreSecondTapOnNewScreen} from './ignoreSecondTapOnNewScreen';
import {InsecureAddress} from './InsecureAddress';
import {listenForControlKeys} from './listenForControlKeys';
import {listenForShortcuts} from './listenForShortcuts';
import {moveFocusBetweenLayers} from './moveFocusBetweenLayers';
import {moveFocusBetweenScreens} from './moveFocusBetweenScreens';
import {reloadOnNewLink} from './reloadOnNewLink';
import {submitSheetsOnEnter} from './submitSheetsOnEnter';

// Zod would try `new Function`, which the content security policy refuses and reports.
z.config({jitless: true});
clearCaretOnPress();
ignoreSecondTapOnNewScreen();
listenForControlKeys();
listenForShortcuts();
moveFocusBetweenLayers();
moveFocusBetweenScreens();
submitSheetsOnEnter();
reloadOnNewLink();
translator.on('languageChanged', language => {
  document.documentElement.lang = language;
});

const Root = window.isSecureContext ? App : InsecureAddress;

createRoot(document.getElementById('root')!).render(<Root device={createBrowserDevice()} />);
