import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {StyleSheet} from 'react-native';

import {adviceLineForm, MAX_ADVICE_LINE_LENGTH} from '../../../contract/schemas/groups';
import {changeAdviceLines} from '../../features/api/groups/groupWrites';
import {useHabits} from '../../features/api/groups/useHabits';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {space} from '../../shared/theme/metrics';
import {ChipRow} from '../../shared/ui/ChipRow';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {useKeptSheet} from '../forms/useReopen';
import {RemovableChip} from './RemovableChip';

const SavedAdviceSheet = ({onClose}: {onClose: () => void}) => {
  const {t} = useTranslation(['prescribing', 'common']);
  const send = useSend();
  const confirm = useConfirm();
  const toaster = useToaster();
  const {adviceLines} = useHabits();
  const form = useAppForm({
    schema: adviceLineForm,
    defaultValues: {line: ''},
    keep: {id: ['adviceLine'], title: t('advice.saved')},
    onSubmit: ({line}) => send(changeAdviceLines({add: [line]})),
    onSuccess: onClose,
  });

  const remove = async (line: string) => {
    const question = {
      title: t('groups.deleteTitle', {name: line}),
      confirmLabel: t('common:actions.delete'),
      isDanger: true,
    };
    if (await confirm(question)) {
      await send(changeAdviceLines({remove: [line]}));
    }
  };

  return (
    <FormSheet
      title={t('advice.saved')}
      form={form}
      cancelLabel={t('common:actions.close')}
      onClose={onClose}>
      <ChipRow style={styles.lines}>
        {adviceLines.map(line => (
          <RemovableChip
            key={line}
            label={line}
            onRemove={() => remove(line).catch(toaster.problem)}
          />
        ))}
      </ChipRow>
      <FormTextField
        form={form}
        name="line"
        label={t('advice.newLine')}
        maxLength={MAX_ADVICE_LINE_LENGTH}
      />
    </FormSheet>
  );
};

export const SavedAdviceRow = () => {
  const {t} = useTranslation('prescribing');
  const [isOpen, setIsOpen] = useKeptSheet(['adviceLine']);
  return (
    <>
      <SettingsRow
        icon={MessageSquareText}
        label={t('advice.saved')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SavedAdviceSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({lines: {marginBottom: space.gutter}});
