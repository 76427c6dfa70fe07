import type {LabValue} from '../../../contract/schemas/labValues';
import {removeLabValue} from '../../features/api/labValues/labValueWrites';
import {useSend} from '../../features/outbox/useSend';
import {useConfirm} from '../../shared/ui/modals/useConfirm';
import {useTranslation} from '../../shared/ui/useTranslation';
import {NOT_SUBMITTED} from '../forms/useAppForm';
import {useLabText} from './useLabText';

export const useMarkInError = () => {
  const {t} = useTranslation(['labs', 'records']);
  const {lineOf} = useLabText();
  const confirm = useConfirm();
  const send = useSend();

  return async (value: LabValue, patientName: string) => {
    const isSure = await confirm({
      title: t('correct.removeQuestion', {value: lineOf(value)}),
      text: t('records:vitals.removeHelp'),
      confirmLabel: t('records:vitals.inError'),
      isDanger: true,
    });
    return isSure ? send(removeLabValue({value, patientName})) : NOT_SUBMITTED;
  };
};
