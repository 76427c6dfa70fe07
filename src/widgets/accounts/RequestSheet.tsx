import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import type {RequestState} from '../signIn/useRequestForm';

type RequestSheetProps = {
  title: string;
  subtitle?: string;
  form: RequestState;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet round a `useRequestForm`. */
export const RequestSheet = ({form, submitLabel, children, ...sheet}: RequestSheetProps) => {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheet}
      isDirty={form.isDirty}
      footer={
        <ButtonRow>
          <Button variant="grey" label={t('actions.cancel')} onPress={sheet.onClose} />
          <Button label={submitLabel} isBusy={form.isBusy} onPress={form.submit} />
        </ButtonRow>
      }>
      {children}
      <ProblemNotice problem={form.problem} />
    </Sheet>
  );
};
