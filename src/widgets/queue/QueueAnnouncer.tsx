import type {Line} from '../../features/api/queue/selectQueue';
import {Announcer} from '../../shared/ui/Announcer';
import {useTranslation} from '../../shared/ui/useTranslation';

export const QueueAnnouncer = ({line: {doctor, current, waiting}}: {line: Line}) => {
  const {t} = useTranslation('queue');
  const parts = [
    t('spoken.line', {name: doctor?.displayName ?? t('formerDoctor'), count: waiting.length}),
    current?.token && t('spoken.current', {token: current.token}),
    waiting[0]?.token && t('spoken.next', {token: waiting[0].token}),
  ];
  return <Announcer text={parts.filter(Boolean).join(' ')} />;
};
