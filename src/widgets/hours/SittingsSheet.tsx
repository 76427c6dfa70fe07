import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import * as z from 'zod';

import {problem} from '../../../contract/problems/problems';
import type {ClinicDoctor} from '../../../contract/schemas/clinics';
import {hoursInput, inWeekOrder, type Sitting} from '../../../contract/schemas/hours';
import {useFormats} from '../../features/localisation/useFormats';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {FieldPair} from '../../shared/ui/fields/FieldPair';
import {FieldShell} from '../../shared/ui/fields/FieldShell';
import {IconButton} from '../../shared/ui/IconButton';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormSheet} from '../forms/FormSheet';
import {useAppForm} from '../forms/useAppForm';
import {FormTimeField} from './FormTimeField';
import {readTypedTime, toTypedTime} from './typedTime';
import {dateOnWeekday, WEEKDAYS} from './weekdays';

const MAX_SITTINGS_A_DAY = 6;
const MORNING = {from: '09:00', to: '13:00'};
const EVENING = {from: '17:00', to: '20:00'};

const typedTime = z
  .object({text: z.string(), isPm: z.boolean()})
  .refine(readTypedTime, problem('time_invalid'))
  .transform(typed => readTypedTime(typed) ?? '');

const sittingsForm = (weekday: number) =>
  z.object({
    sittings: z
      .array(z.object({from: typedTime, to: typedTime}))
      .transform(rows =>
        rows.map(({from, to}) => ({weekday, from, to: to === '00:00' ? '24:00' : to})),
      )
      .pipe(hoursInput.shape.weekly),
    alsoOn: z.array(z.number()),
  });

const toTyped = ({from, to}: typeof MORNING) => ({from: toTypedTime(from), to: toTypedTime(to)});

type SittingsSheetProps = {
  doctor: ClinicDoctor;
  weekday: number;
  onSave: (weekly: Sitting[]) => unknown;
  onClose: () => void;
};

/** Edits one weekday's sittings, and copies them to any others. */
export const SittingsSheet = ({doctor, weekday, onSave, onClose}: SittingsSheetProps) => {
  const {t} = useTranslation('appointments');
  const formats = useFormats();
  const title = formats.weekday(dateOnWeekday(weekday));
  const weekly = doctor.hours?.weekly ?? [];
  const stored = weekly.filter(sitting => sitting.weekday === weekday);
  const form = useAppForm({
    schema: sittingsForm(weekday),
    defaultValues: {sittings: (stored.length > 0 ? stored : [MORNING]).map(toTyped), alsoOn: []},
    keep: {
      id: ['sittings', doctor.id, String(weekday)],
      title: t('hours.title'),
      about: doctor.displayName,
      openedWith: weekday,
    },
    onSubmit: ({sittings, alsoOn}) => {
      const days = [weekday, ...alsoOn];
      const changed = days.flatMap(day => sittings.map(sitting => ({...sitting, weekday: day})));
      return onSave(
        inWeekOrder([...weekly.filter(each => !days.includes(each.weekday)), ...changed]),
      );
    },
    onSuccess: onClose,
  });
  const [sittings, alsoOn] = form.watch(['sittings', 'alsoOn']);

  const setSittings = (rows: typeof sittings) => {
    form.setValue('sittings', rows, {shouldDirty: true});
    form.clearErrors();
  };
  const toggleDay = (day: number) =>
    form.setValue(
      'alsoOn',
      alsoOn.includes(day) ? alsoOn.filter(each => each !== day) : [...alsoOn, day],
      {shouldDirty: true},
    );

  return (
    <FormSheet title={title} subtitle={doctor.displayName} form={form} onClose={onClose}>
      {sittings.map((_sitting, index) => (
        <View
          key={index}
          role="group"
          aria-label={t('hours.sitting', {number: index + 1})}
          style={styles.sitting}>
          <View style={styles.times}>
            <FieldPair>
              <FormTimeField form={form} name={`sittings.${index}.from`} label={t('hours.from')} />
              <FormTimeField form={form} name={`sittings.${index}.to`} label={t('hours.to')} />
            </FieldPair>
          </View>
          <IconButton
            icon={X}
            label={t('hours.removeSitting')}
            onPress={() => setSittings(sittings.filter((_row, other) => other !== index))}
            style={styles.remove}
          />
        </View>
      ))}
      {sittings.length === 0 && (
        <Text tone="secondary" isCentred>
          {t('noSitting')}
        </Text>
      )}
      {sittings.length < MAX_SITTINGS_A_DAY && (
        <Button
          variant="link"
          icon={Plus}
          label={t('hours.addSitting')}
          onPress={() =>
            setSittings([...sittings, toTyped(sittings.length > 0 ? EVENING : MORNING)])
          }
        />
      )}
      <FieldShell label={t('hours.alsoOn')}>
        <ChipRow role="group" aria-label={t('hours.alsoOn')}>
          {WEEKDAYS.filter(day => day !== weekday).map(day => (
            <Chip
              key={day}
              isCompact
              role="checkbox"
              label={formats.shortWeekday(dateOnWeekday(day))}
              isSelected={alsoOn.includes(day)}
              onPress={() => toggleDay(day)}
            />
          ))}
        </ChipRow>
      </FieldShell>
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  sitting: {flexDirection: 'row', alignItems: 'flex-start'},
  times: {flex: 1},
  remove: {marginTop: space.xl},
});
