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
import {useTranslation} from 'react-i18next';

import {IconButton} from '../IconButton';

type Offers = RefObject<() => void>[];

const OffersContext = createContext<Offers>([]);
const SetOffersContext = createContext<Dispatch<SetStateAction<Offers>>>(() => {});

export const HeaderRefreshProvider = ({children}: {children: ReactNode}) => {
  const [offers, setOffers] = useState<Offers>([]);
  return (
    <SetOffersContext value={setOffers}>
      <OffersContext value={offers}>{children}</OffersContext>
    </SetOffersContext>
  );
};

/** For a list that cannot be pulled down: asks its screen's header for a refresh button. */
export const useHeaderRefresh = (onRefresh: () => void, isWanted: boolean) => {
  const setOffers = useContext(SetOffersContext);
  const offer = useRef(onRefresh);

  useEffect(() => {
    offer.current = onRefresh;
  });
  useEffect(() => {
    if (!isWanted) {
      return undefined;
    }
    setOffers(offers => [...offers, offer]);
    return () => setOffers(offers => offers.filter(other => other !== offer));
  }, [setOffers, isWanted]);
};

/** Refreshes every list on the screen that asked for it, and is absent when none did. */
export const HeaderRefresh = ({variant}: {variant?: 'glass'}) => {
  const {t} = useTranslation('device');
  const offers = useContext(OffersContext);

  return (
    offers.length > 0 && (
      <IconButton
        icon={RefreshCw}
        variant={variant}
        label={t('refresh')}
        onPress={() => offers.forEach(offer => offer.current())}
      />
    )
  );
};
