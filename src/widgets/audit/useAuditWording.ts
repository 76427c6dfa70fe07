import {millisecondsInMinute} from 'date-fns/constants';

import type {AuditLogEntry} from '../../../contract/schemas/audit';
import {useFormats} from '../../features/localisation/useFormats';
import {useTranslation} from '../../shared/ui/useTranslation';

export const useAuditWording = (entry: AuditLogEntry) => {
  const {t, i18n} = useTranslation(['audit', 'common']);
  const formats = useFormats();
  const {action, member} = entry;
  const isSavedView = action.endsWith('.viewedOffline');
  const doneAt = isSavedView ? entry.detail : entry.doneAt;
  const isLate = doneAt && Date.parse(entry.at) - Date.parse(doneAt) >= millisecondsInMinute;

  const describeActor = () => {
    if (member) {
      return `${member.displayName} · ${entry.centreName ?? t(`common:roles.${member.role}`)}`;
    }
    return entry.isOutsider ? t('outsider') : undefined;
  };

  const describeDetail = (detail: string) => {
    if (action === 'patient.searched') {
      return `“${detail}”`;
    }
    if (action === 'cashBook.closed') {
      return formats.date(detail);
    }
    if (action.startsWith('followUp.')) {
      return t('due', {date: formats.date(detail)});
    }
    if (action.startsWith('appointment.')) {
      return `${formats.date(detail.slice(0, 10))}, ${formats.timeOfDay(detail.slice(11))}`;
    }
    if (action === 'clinic.edited' || action.startsWith('import.')) {
      const subjects: Record<string, string> = t('subjects', {returnObjects: true});
      return detail.replace(/\w+/g, name => subjects[name] ?? name);
    }
    return detail;
  };

  return {
    // A phone can be a release behind its server.
    what: i18n.exists(`audit:actions.${action}`) ? t(`actions.${action}`) : action,
    who: describeActor(),
    detail: [
      !isSavedView && entry.detail && describeDetail(entry.detail),
      isLate && t('doneAt', {time: formats.dateTime(doneAt, entry.utcOffsetMin)}),
    ]
      .filter(Boolean)
      .join(' · '),
    time: formats.time(entry.at, entry.utcOffsetMin),
  };
};
