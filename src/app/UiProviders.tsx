import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {LanguageProvider} from '../features/localisation/LanguageProvider';
import {ConfirmHost, ConfirmProvider} from '../shared/ui/modals/ConfirmProvider';
import {TopLayerProvider} from '../shared/ui/modals/TopLayer';
import {ToasterProvider} from '../widgets/toasts/ToasterProvider';
import {ToastHost} from '../widgets/toasts/ToastHost';

const TOP_LAYER = (
  <>
    <ToastHost />
    <ConfirmHost />
  </>
);

/** Safe areas, translations, toasts and confirmation dialogs. */
export const UiProviders = ({children}: {children: ReactNode}) => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <StatusBar barStyle="dark-content" />
    <LanguageProvider>
      <ToasterProvider>
        <ConfirmProvider>
          <TopLayerProvider content={TOP_LAYER}>{children}</TopLayerProvider>
        </ConfirmProvider>
      </ToasterProvider>
    </LanguageProvider>
  </SafeAreaProvider>
);
