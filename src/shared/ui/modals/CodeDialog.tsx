import {StyleSheet} from 'react-native';

import {space} from '../../theme/metrics';
import {Text} from '../Text';
import {useTranslation} from '../useTranslation';
import {Dialog} from './Dialog';

type CodeDialogProps = {title: string; text: string; code: string; onClose: () => void};

/** Shows a one-time code, large enough to be read out. */
export const CodeDialog = ({code, ...dialog}: CodeDialogProps) => {
  const {t} = useTranslation();
  return (
    <Dialog
      {...dialog}
      confirmLabel={t('actions.done')}
      cancelLabel={null}
      onConfirm={dialog.onClose}>
      <Text selectable variant="display" tone="accent" isCentred style={styles.code}>
        {code}
      </Text>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  code: {letterSpacing: space.sm},
});
