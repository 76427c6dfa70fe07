import {createRoot} from 'react-dom/client';

import {App} from '../App';
import {translator} from '../src/features/localisation/translator';
import {createBrowserDevice} from './device/createBrowserDevice';
import {listenForControlKeys} from './listenForControlKeys';
import {returnFocusFromModals} from './returnFocusFromModals';

listenForControlKeys();
returnFocusFromModals();
translator.on('languageChanged', language => {
  document.documentElement.lang = language;
});

createRoot(document.getElementById('root')!).render(<App device={createBrowserDevice()} />);
