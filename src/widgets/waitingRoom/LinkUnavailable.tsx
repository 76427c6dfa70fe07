import Unlink from 'lucide-react-native/icons/unlink';

import {EmptyState} from '../../shared/ui/EmptyState';
import type {LoadState} from '../../shared/ui/lists/listSource';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Screen} from '../../shared/ui/screen/Screen';
import {useProblemText} from '../../shared/ui/useProblemText';

export const LinkUnavailable = ({source}: {source: LoadState & {hasEnded: boolean}}) => {
  const describe = useProblemText();
  return (
    <Screen>
      {source.hasEnded ? (
        <EmptyState icon={Unlink} text={describe('link_ended')} />
      ) : (
        <NotLoaded source={source} />
      )}
    </Screen>
  );
};
