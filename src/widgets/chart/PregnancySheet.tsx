import Baby from 'lucide-react-native/icons/baby';

import {pregnancyOn} from '../../../contract/rules/chart/pregnancy';
import type {Patient} from '../../../contract/schemas/patients';
import {recordPregnancy} from '../../features/api/patients/patientWrites';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {Button} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormChipsField} from '../forms/FormChipsField';
import {FormDateField} from '../forms/FormDateField';
import {FormNumberField} from '../forms/FormNumberField';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';
import {DATED_BY, pregnancyForm} from './pregnancyForm';

export const PregnancySheet = ({patient, onClose}: {patient: Patient; onClose: () => void}) => {
  const {t} = useTranslation('chart', {keyPrefix: 'pregnancy'});
  const formats = useFormats();
  const today = useToday();
  const send = useSend();
  const {id, name, pregnancyDueDate: stored} = patient;
  const schema = pregnancyForm(today);
  const save = (changes: Pick<Patient, 'pregnancyDueDate'>) =>
    send(recordPregnancy({id, name, changes}));
  const form = useAppForm({
    schema,
    defaultValues: {
      datedBy: stored ? 'dueDate' : 'lastPeriod',
      lastPeriod: '',
      weeks: null,
      dueDate: stored ?? '',
    },
    keep: {id: ['pregnancy', id], title: t('title'), about: name, patientId: id},
    onSubmit: save,
    onSuccess: onClose,
  });
  const values = form.watch();
  const {datedBy} = values;
  const dueDate = schema.safeParse(values).data?.pregnancyDueDate;
  const field = {form, label: t(`fields.${datedBy}`), autoFocus: !stored};

  const describe = (due: string) => {
    const {weeks, days} = pregnancyOn(due, today);
    const length = t('weeks', {count: weeks}) + (days ? ` ${formats.duration(days, 'days')}` : '');
    return t('today', {length, date: formats.date(due)});
  };

  return (
    <FormSheet title={t('title')} subtitle={name} form={form} onClose={onClose}>
      {!!stored && pregnancyOn(stored, today).needsReview && (
        <Notice tone="warning" text={t('review', {date: formats.date(stored)})} />
      )}
      <FormChipsField
        isCompact
        form={form}
        name="datedBy"
        label={t('datedBy')}
        options={DATED_BY.map(value => ({value, label: t(`ways.${value}`)}))}
      />
      {datedBy === 'weeks' ? (
        <FormNumberField {...field} name="weeks" />
      ) : (
        <FormDateField
          key={datedBy}
          {...field}
          name={datedBy}
          max={datedBy === 'lastPeriod' ? today : undefined}
        />
      )}
      {!!dueDate && <Notice icon={Baby} text={describe(dueDate)} />}
      {!!stored && (
        <Button
          variant="link"
          label={t('end')}
          onPress={() => form.run(() => save({pregnancyDueDate: null}))}
        />
      )}
    </FormSheet>
  );
};
