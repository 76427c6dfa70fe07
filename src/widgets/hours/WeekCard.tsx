import {useState} from 'react';

import {DEFAULT_SLOT_MIN} from '../../../contract/rules/hours/slots';
import type {ClinicDoctor} from '../../../contract/schemas/clinics';
import {type HoursInput, hoursInput} from '../../../contract/schemas/hours';
import {setHours} from '../../features/api/clinic/hoursWrites';
import {useFormats} from '../../features/localisation/useFormats';
import {useSend} from '../../features/outbox/useSend';
import {Card} from '../../shared/ui/Card';
import {SettingsRow} from '../../shared/ui/rows/SettingsRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useDayText} from '../appointments/useDayText';
import {EditSheet} from '../forms/EditSheet';
import {useKeptSheet, useReopen} from '../forms/useReopen';
import {SittingsSheet} from './SittingsSheet';
import {dateOnWeekday, WEEKDAYS} from './weekdays';

export const WeekCard = ({doctor}: {doctor: ClinicDoctor}) => {
  const {t} = useTranslation(['appointments', 'admin']);
  const formats = useFormats();
  const {listSittings} = useDayText();
  const send = useSend();
  const [editedDay, setEditedDay] = useState<number>();
  const [isEditingLength, setIsEditingLength] = useKeptSheet(['slotLength', doctor.id]);
  useReopen<number>(['sittings', doctor.id], setEditedDay);
  const {weekly = [], slotMin = DEFAULT_SLOT_MIN} = doctor.hours ?? {};

  const save = (change: Partial<HoursInput>) =>
    send(setHours({doctorId: doctor.id, name: doctor.displayName, weekly, slotMin, ...change}));

  return (
    <>
      <Card variant="rows">
        {WEEKDAYS.map(day => (
          <SettingsRow
            key={day}
            label={formats.weekday(dateOnWeekday(day))}
            value={listSittings(weekly.filter(({weekday}) => weekday === day))}
            placeholder={t(weekly.length > 0 ? 'noSitting' : 'hours.notSet')}
            onPress={() => setEditedDay(day)}
          />
        ))}
        <SettingsRow
          label={t('hours.slotLength')}
          value={formats.minutes(slotMin)}
          onPress={() => setIsEditingLength(true)}
        />
      </Card>
      {editedDay && (
        <SittingsSheet
          doctor={doctor}
          weekday={editedDay}
          onSave={changed => save({weekly: changed})}
          onClose={() => setEditedDay(undefined)}
        />
      )}
      <EditSheet
        isOpen={isEditingLength}
        title={t('hours.slotLength')}
        label={t('admin:queue.minutes')}
        initialText={String(slotMin)}
        keep={{id: ['slotLength', doctor.id]}}
        schema={hoursInput.shape.slotMin}
        fromText={Number}
        field={{kind: 'integer', hint: t('hours.slotLengthHint'), selectTextOnFocus: true}}
        onSave={changed => save({slotMin: changed})}
        onClose={() => setIsEditingLength(false)}
      />
    </>
  );
};
