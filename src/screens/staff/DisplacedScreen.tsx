import {useState} from 'react';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';

import type {Displaced} from '../../../contract/schemas/appointments';
import {appointmentsApi} from '../../features/api/appointments/appointmentsApi';
import {useReportViews} from '../../features/api/audit/useReportViews';
import {useListSource} from '../../features/cache/useSource';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useSession} from '../../features/session/useSession';
import {useDevice} from '../../shared/device/useDevice';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {ChoiceChips} from '../../shared/ui/ChoiceChips';
import {FieldShell} from '../../shared/ui/fields/FieldShell';
import {DataList} from '../../shared/ui/lists/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AppointmentMenu} from '../../widgets/appointments/AppointmentMenu';
import {DisplacedRow} from '../../widgets/appointments/DisplacedRow';
import {useMoveDisplaced} from '../../widgets/appointments/useMoveDisplaced';
import {FollowUpMenu} from '../../widgets/followUps/FollowUpMenu';

/** The visits that leave, new hours or a doctor's leaving have displaced, to be moved together. */
export const DisplacedScreen = () => {
  const {t} = useTranslation(['appointments', 'followUps']);
  const {slot} = useFormats();
  const {DatePicker} = useDevice();
  const today = useToday();
  const doctors = useSession().clinic?.doctors ?? [];
  const [doctorId, setDoctorId] = useState<string>();
  const [date, setDate] = useState<string>();
  const [isPicking, setIsPicking] = useState(false);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [opened, setOpened] = useState<Displaced>();
  const {moveAll, pendingIds} = useMoveDisplaced();
  const source = useListSource(appointmentsApi.useDisplacedQuery({doctorId, date}));
  useReportViews(
    'appointment',
    'displaced',
    source.items?.filter(visit => visit.appointment),
  );
  useReportViews(
    'followUp',
    'displaced',
    source.items?.filter(visit => visit.followUp),
  );

  const items = source.items?.filter(({id}) => !pendingIds.includes(id));
  const chosen = items?.filter(({id, proposal}) => proposal && !skippedIds.includes(id)) ?? [];

  const choices = (
    <Card variant="form">
      <FieldShell label={t('displaced.toDoctor')}>
        <ChoiceChips
          isCompact
          label={t('displaced.toDoctor')}
          options={[
            {value: undefined, label: t('displaced.sameDoctor')},
            ...doctors.map(({id, displayName}) => ({value: id, label: displayName})),
          ]}
          value={doctorId}
          onChange={setDoctorId}
        />
      </FieldShell>
      <FieldShell label={t('displaced.fromDay')}>
        <ChoiceChips
          isCompact
          label={t('displaced.fromDay')}
          options={[
            {value: false, label: t('displaced.sameDay')},
            {value: true, icon: CalendarDays, label: date ? slot({date}) : t('followUps:pickDate')},
          ]}
          value={Boolean(date)}
          onChange={isOther => (isOther ? setIsPicking(true) : setDate(undefined))}
        />
      </FieldShell>
    </Card>
  );

  return (
    <Screen
      title={t('displaced.title')}
      footer={
        !!items?.length && (
          <Button
            label={t('displaced.move', {count: chosen.length})}
            isDisabled={chosen.length === 0}
            onPress={() => moveAll(chosen)}
          />
        )
      }>
      <DataList
        source={{...source, items}}
        header={items?.length !== 0 && choices}
        keyOf={visit => visit.id}
        renderRow={visit => (
          <DisplacedRow
            visit={visit}
            proposedDoctorName={
              doctors.find(({id}) => id === visit.proposal?.doctorId)?.displayName
            }
            isChecked={chosen.includes(visit)}
            onCheck={isChecked =>
              setSkippedIds(
                isChecked ? skippedIds.filter(id => id !== visit.id) : [...skippedIds, visit.id],
              )
            }
            onMore={() => setOpened(visit)}
          />
        )}
        empty={{icon: CalendarCheck, title: t('displaced.empty'), text: t('displaced.emptyHelp')}}
      />
      <DatePicker
        isOpen={isPicking}
        title={t('displaced.fromDay')}
        value={date}
        min={today}
        onPick={picked => {
          setIsPicking(false);
          setDate(picked);
        }}
        onCancel={() => setIsPicking(false)}
      />
      <AppointmentMenu appointment={opened?.appointment} onClose={() => setOpened(undefined)} />
      <FollowUpMenu followUp={opened?.followUp} onClose={() => setOpened(undefined)} />
    </Screen>
  );
};
