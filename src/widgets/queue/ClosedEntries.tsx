import {useState} from 'react';
import ListChecks from 'lucide-react-native/icons/list-checks';

import type {Line} from '../../features/api/queue/selectQueue';
import {Button} from '../../shared/ui/Button';
import {lazyPart} from '../../shared/ui/lazyPart';
import {useTranslation} from '../../shared/ui/useTranslation';

const ClosedSheet = lazyPart(() => import('./ClosedSheet').then(m => m.ClosedSheet));

/** Today's finished, no-show and removed entries, from which one can be restored. */
export const ClosedEntries = ({line}: {line: Line}) => {
  const {t} = useTranslation('queue');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {line.closed.length > 0 && (
        <Button
          variant="link"
          icon={ListChecks}
          label={t('earlier.open', {count: line.closed.length})}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <ClosedSheet line={line} onClose={() => setIsOpen(false)} />}
    </>
  );
};
