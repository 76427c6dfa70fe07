import {type Context, createContext, type ReactNode, useCallback, useContext} from 'react';
import {
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';

import {ScreenShownContext} from '../screen/useIsScreenShown';

const WrapContext = createContext((content: ReactNode) => content);

type CarriedContextProps<Value> = {context: Context<Value>; value: Value; children: ReactNode};

/** Provides a context inside a screen, and to the sheets opened there, which are mounted outside it. */
export const CarriedContext = <Value,>({
  context: Provider,
  value,
  children,
}: CarriedContextProps<Value>) => {
  const wrapInOuter = useContext(WrapContext);
  const wrap = useCallback(
    (content: ReactNode) => wrapInOuter(<Provider value={value}>{content}</Provider>),
    [wrapInOuter, Provider, value],
  );

  return (
    <WrapContext value={wrap}>
      <Provider value={value}>{children}</Provider>
    </WrapContext>
  );
};

/** Wraps content in this screen's navigation and each `CarriedContext`. */
export const useWithCarriedContexts = (content: ReactNode) => {
  const container = useContext(NavigationContainerRefContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isShown = useContext(ScreenShownContext);
  const wrap = useContext(WrapContext);

  return (
    <NavigationContainerRefContext value={container}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ScreenShownContext value={isShown}>
            <WrapContext value={wrap}>{wrap(content)}</WrapContext>
          </ScreenShownContext>
        </NavigationRouteContext>
      </NavigationContext>
    </NavigationContainerRefContext>
  );
};
