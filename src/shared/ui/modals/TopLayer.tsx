import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';

type TopLayer = {ownerId?: string; content?: ReactNode};

const TopLayerContext = createContext<TopLayer>({});
const ClaimContext = createContext<((id: string) => () => void) | null>(null);

type TopLayerProviderProps = {content: ReactNode; children: ReactNode};

/**
 * A modal covers everything outside it, and iOS opens a second one only from inside the first.
 * So `content` (toasts and questions) is drawn in whichever modal is uppermost.
 */
export const TopLayerProvider = ({content, children}: TopLayerProviderProps) => {
  const [ids, setIds] = useState<string[]>([]);
  const ownerId = ids.at(-1);
  const layer = useMemo(() => ({ownerId, content}), [ownerId, content]);

  const claim = useCallback((id: string) => {
    setIds(open => [...open, id]);
    return () => setIds(open => open.filter(other => other !== id));
  }, []);

  return (
    <ClaimContext value={claim}>
      <TopLayerContext value={layer}>{children}</TopLayerContext>
      {ownerId === undefined && <ClaimContext value={null}>{content}</ClaimContext>}
    </ClaimContext>
  );
};

export const useIsOverModal = () => useContext(TopLayerContext).ownerId !== undefined;

export const TopLayerSlot = () => {
  const id = useId();
  const claim = useContext(ClaimContext);
  const {ownerId, content} = useContext(TopLayerContext);

  useEffect(() => claim?.(id), [claim, id]);

  return ownerId === id && <ClaimContext value={null}>{content}</ClaimContext>;
};
