import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import {type BothStepsInput, bothStepsInput} from '../../../contract/schemas/twoStep';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {FormTextField} from '../forms/FormTextField';
import {useAppForm} from '../forms/useAppForm';
import {SecondStepField} from '../signIn/SecondStepField';

type ConfirmPasswordSheetProps = {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  hasTwoStep?: boolean;
  onSubmit: (proof: BothStepsInput) => unknown;
  onClose: () => void;
};

export const ConfirmPasswordSheet = ({
  hasTwoStep,
  onSubmit,
  ...sheet
}: ConfirmPasswordSheetProps) => {
  const {t} = useTranslation(['accounts', 'common']);
  const form = useAppForm({
    schema: bothStepsInput,
    defaultValues: {password: '', code: ''},
    keep: false,
    onSubmit,
  });
  return (
    <FormSheet submitLabel={t('common:actions.continue')} {...sheet} form={form} isDirty={false}>
      <FormTextField
        form={form}
        name="password"
        kind="password"
        icon={LockKeyhole}
        label={t('fields.password')}
        autoFocus
      />
      <SecondStepField form={form} name="code" isKnownOn={hasTwoStep} />
    </FormSheet>
  );
};
