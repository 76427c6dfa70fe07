import {useDevice} from '../../device/useDevice';
import {useLockedPress} from '../useLockedPress';

/** The device's pull-to-refresh, for a scroll view's `refreshControl`. It spins only for a pull. */
export const useRefreshControl = (refresh: () => unknown, isEnabled = true) => {
  const {RefreshControl} = useDevice();
  const {handlePress, isRunning} = useLockedPress(refresh);

  return <RefreshControl refreshing={isRunning} enabled={isEnabled} onRefresh={handlePress} />;
};
