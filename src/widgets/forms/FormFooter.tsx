import {useId} from 'react';

import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {RestoredNotice} from './RestoredNotice';
import {SUBMIT_ID_PREFIX} from './submitId';
import type {FormStatus} from './useAppForm';

type FormFooterProps = {
  form: FormStatus;
  submitLabel?: string;
  isDanger?: boolean;
  cancel?: {label: string; onPress: () => unknown};
};

export const FormButtons = ({form, submitLabel, isDanger, cancel}: FormFooterProps) => {
  const {t} = useTranslation();
  const id = useId();
  return (
    <ButtonRow>
      {cancel && <Button variant="grey" {...cancel} />}
      <Button
        id={SUBMIT_ID_PREFIX + id}
        label={submitLabel ?? t('actions.save')}
        variant={isDanger ? 'danger' : 'gradient'}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
    </ButtonRow>
  );
};

/** A form's buttons, under any error that no field shows. */
export const FormFooter = (props: FormFooterProps) => (
  <>
    {!!props.form.restoredFrom && !props.form.problem && (
      <RestoredNotice
        typedAt={props.form.restoredFrom}
        conflicts={props.form.conflicts}
        onDiscard={props.form.reset}
      />
    )}
    <ProblemNotice problem={props.form.problem} />
    <FormButtons {...props} />
  </>
);
