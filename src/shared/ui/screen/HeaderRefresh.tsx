import {
  createContext,
  type Dispatch,
  type ReactNode,
  type RefObject,
  type SetStateAction,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import {IconButton} from '../IconButton';
import {useTranslation} from '../useTranslation';

type Handlers = RefObject<() => void>[];

const HandlersContext = createContext<Handlers>([]);
const SetHandlersContext = createContext<Dispatch<SetStateAction<Handlers>>>(() => {});

export const HeaderRefreshProvider = ({children}: {children: ReactNode}) => {
  const [handlers, setHandlers] = useState<Handlers>([]);
  return (
    <SetHandlersContext value={setHandlers}>
      <HandlersContext value={handlers}>{children}</HandlersContext>
    </SetHandlersContext>
  );
};

/** For a list that cannot be pulled down: asks its screen's header for a refresh button. */
export const useHeaderRefresh = (onRefresh: () => void, isEnabled: boolean) => {
  const setHandlers = useContext(SetHandlersContext);
  const handler = useRef(onRefresh);

  useEffect(() => {
    handler.current = onRefresh;
  });
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    setHandlers(handlers => [...handlers, handler]);
    return () => setHandlers(handlers => handlers.filter(other => other !== handler));
  }, [setHandlers, isEnabled]);
};

/** Refreshes every list on the screen that asked for it, and is absent when none did. */
export const HeaderRefresh = ({variant}: {variant?: 'glass'}) => {
  const {t} = useTranslation('device');
  const handlers = useContext(HandlersContext);

  return (
    handlers.length > 0 && (
      <IconButton
        icon={RefreshCw}
        variant={variant}
        label={t('refresh')}
        onPress={() => handlers.forEach(handler => handler.current())}
      />
    )
  );
};
