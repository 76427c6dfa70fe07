import Keyboard from 'lucide-react-native/icons/keyboard';
import {useState} from 'react';
import {Platform} from 'react-native';

import {useLayout} from '../../shared/theme/useLayout';
import {IconButton} from '../../shared/ui/IconButton';
import {lazyPart} from '../../shared/ui/lazyPart';
import {useTranslation} from '../../shared/ui/useTranslation';

const ShortcutsSheet = lazyPart(() => import('./ShortcutsSheet').then(m => m.ShortcutsSheet));

/** Lists the keys of a visit. They work only in a browser. */
export const ShortcutsButton = ({variant}: {variant?: 'glass'}) => {
  const {t} = useTranslation('device', {keyPrefix: 'shortcuts'});
  const {hasTwoPanes} = useLayout();
  const [isOpen, setIsOpen] = useState(false);

  if (Platform.OS !== 'web' || !hasTwoPanes) {
    return null;
  }
  return (
    <>
      <IconButton
        variant={variant}
        icon={Keyboard}
        label={t('title')}
        shortcut="help"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShortcutsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};
