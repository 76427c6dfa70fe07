import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {LanguageProvider} from '../features/localisation/LanguageProvider';
import {ConfirmProvider} from '../shared/ui/modals/ConfirmProvider';
import {ToasterProvider} from '../widgets/toasts/ToasterProvider';

/** Safe areas, translations, and the toasts and questions that `ModalProvider` draws. */
export const UiProviders = ({children}: {children: ReactNode}) => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <StatusBar barStyle="dark-content" />
    <LanguageProvider>
      <ToasterProvider>
        <ConfirmProvider>{children}</ConfirmProvider>
      </ToasterProvider>
    </LanguageProvider>
  </SafeAreaProvider>
);
