import {type ReactNode, useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';

import {useDevice} from '../../shared/device/useDevice';
import {restoreLanguage} from './languages';
import {translator} from './translator';

export const LanguageProvider = ({children}: {children: ReactNode}) => {
  const device = useDevice();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Unreadable storage must not keep the app from starting: it opens in English.
    const open = () => setIsReady(true);
    restoreLanguage(device).then(open, open);
  }, [device]);

  return <I18nextProvider i18n={translator}>{isReady && children}</I18nextProvider>;
};
