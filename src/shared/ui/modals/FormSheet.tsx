import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {ProblemNotice} from '../ProblemNotice';
import type {ShownProblem} from '../useProblemText';
import {Sheet} from './Sheet';

type FormSheetProps = {
  title: string;
  subtitle?: string;
  form: {submit: () => unknown; isDirty: boolean; isBusy?: boolean; problem?: ShownProblem};
  submitLabel?: string;
  cancelLabel?: string;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet of fields, with Cancel, Save and any refusal pinned under them. */
export const FormSheet = ({form, submitLabel, cancelLabel, ...sheet}: FormSheetProps) => {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheet}
      isDirty={form.isDirty}
      footer={
        <>
          <ProblemNotice problem={form.problem} />
          <ButtonRow>
            <Button
              variant="grey"
              label={cancelLabel ?? t('actions.cancel')}
              onPress={sheet.onClose}
            />
            <Button
              label={submitLabel ?? t('actions.save')}
              isBusy={form.isBusy}
              onPress={form.submit}
            />
          </ButtonRow>
        </>
      }
    />
  );
};
