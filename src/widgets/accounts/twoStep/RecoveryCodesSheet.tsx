import {StyleSheet, View} from 'react-native';
import Download from 'lucide-react-native/icons/download';

import {useToaster} from '../../../features/toasts/useToaster';
import {useDevice} from '../../../shared/device/useDevice';
import {space} from '../../../shared/theme/metrics';
import {Button} from '../../../shared/ui/Button';
import {Sheet} from '../../../shared/ui/modals/Sheet';
import {Text} from '../../../shared/ui/Text';
import {useTranslation} from '../../../shared/ui/useTranslation';

type RecoveryCodesSheetProps = {codes: string[]; onDone: () => unknown};

export const RecoveryCodesSheet = ({codes, onDone}: RecoveryCodesSheetProps) => {
  const {t} = useTranslation('accounts');
  const toaster = useToaster();
  const {output} = useDevice();
  const lines = codes.join('\n');

  const handleSave = () =>
    output
      .save({
        name: 'turnwell-recovery-codes.txt',
        mimeType: 'text/plain',
        bytes: new TextEncoder().encode(lines),
      })
      .catch(toaster.problem);
  const handleDone = () => Promise.resolve(onDone()).catch(toaster.problem);

  return (
    <Sheet
      title={t('twoStep.recovery')}
      subtitle={t('twoStep.recoveryText')}
      isDirty
      dismissQuestion={{
        title: t('twoStep.keptQuestion'),
        text: t('twoStep.keptQuestionText'),
        confirmLabel: t('twoStep.keptYes'),
        cancelLabel: t('twoStep.keptNo'),
      }}
      onClose={handleDone}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="tint"
            icon={Download}
            label={t('twoStep.saveFile')}
            onPress={handleSave}
          />
          <Button label={t('twoStep.kept')} onPress={handleDone} />
        </View>
      }>
      <Text selectable variant="value" isCentred style={styles.codes}>
        {lines}
      </Text>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  buttons: {gap: space.sm},
  codes: {fontVariant: ['tabular-nums'], letterSpacing: 1},
});
