import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import {StyleSheet, View} from 'react-native';

import {visitSheet} from '../../features/api/paper/visitSheet';
import type {VisitSubject} from '../../features/api/visits/visitWrites';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';
import {usePaper} from '../documents/usePaper';

const ACTIONS = [
  ['print', Printer],
  ['share', Share2],
] as const;

/** Prints or shares the visit's sheet in one tap. */
export const SheetButtons = (subject: VisitSubject) => {
  const {t} = useTranslation('device');
  const paper = usePaper();

  return (
    <View style={styles.row}>
      {ACTIONS.map(([action, icon]) => (
        <Button
          key={action}
          variant="tint"
          isCompact
          icon={icon}
          label={t(action)}
          shortcut={action === 'print' ? action : undefined}
          onPress={() => paper[action](visitSheet(subject))}
          style={styles.button}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm},
  button: {flex: 1, paddingHorizontal: space.sm},
});
