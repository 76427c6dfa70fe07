import {breastfeedingNeedsReview} from '../../../contract/rules/chart/pregnancy';
import type {Patient} from '../../../contract/schemas/patients';
import {recordPregnancy} from '../../features/api/patients/patientWrites';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {ButtonRow} from '../../shared/ui/ButtonRow';
import {Sheet} from '../../shared/ui/modals/Sheet';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';

export const BreastfeedingSheet = ({patient, onClose}: {patient: Patient; onClose: () => void}) => {
  const {t} = useTranslation('chart', {keyPrefix: 'breastfeeding'});
  const formats = useFormats();
  const today = useToday();
  const send = useSend();
  const {id, name, breastfeedingSince: since} = patient;
  const toaster = useToaster().about(name);
  const save = (isBreastfeeding: boolean) =>
    send(recordPregnancy({id, name, changes: {isBreastfeeding}})).then(onClose, toaster.problem);

  return (
    <Sheet
      title={t(since ? 'still' : 'question')}
      subtitle={name}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="grey" label={t('no')} onPress={() => save(false)} />
          <Button label={t('yes')} onPress={() => save(true)} />
        </ButtonRow>
      }>
      <Notice
        tone={since && breastfeedingNeedsReview(since, today) ? 'warning' : 'accent'}
        text={since ? t('since', {date: formats.date(since)}) : t('help')}
      />
    </Sheet>
  );
};
