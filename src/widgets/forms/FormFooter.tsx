import {useTranslation} from 'react-i18next';

import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import type {FormStatus} from './useAppForm';

type FormFooterProps = {
  form: FormStatus;
  submitLabel?: string;
  cancel?: {label: string; onPress: () => unknown};
};

export const FormButtons = ({form, submitLabel, cancel}: FormFooterProps) => {
  const {t} = useTranslation();
  return (
    <ButtonRow>
      {cancel && <Button variant="grey" {...cancel} />}
      <Button label={submitLabel ?? t('actions.save')} isBusy={form.isBusy} onPress={form.submit} />
    </ButtonRow>
  );
};

/** A form's buttons, under any error that no field shows. */
export const FormFooter = (props: FormFooterProps) => (
  <>
    <ProblemNotice problem={props.form.problem} />
    <FormButtons {...props} />
  </>
);
