import type {LucideIcon} from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import type {Figures} from '../../../contract/schemas/summary';
import {useHasFees, useMoney} from '../../features/api/bills/useBills';
import {useFormats} from '../../features/localisation/useFormats';
import type {Tone} from '../../shared/theme/colors';
import {useTranslation} from '../../shared/ui/useTranslation';

export type Metric = {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  read: (figures: Figures) => number | null;
  format: (value: number) => string;
  explain: (figures: Figures) => string;
};

const toPercent = (share: number) => `${Math.round(share * 100)}%`;

export const formatMetric = ({read, format}: Metric, figures: Figures) => {
  const value = read(figures);
  return value === null ? '–' : format(value);
};

export const hasActivity = ({seen, tokens, waitMin, followUpsDue, results, receipts}: Figures) =>
  seen + tokens + followUpsDue + results + receipts > 0 || waitMin !== null;

export const useMetrics = () => {
  const {t} = useTranslation('summary');
  const {minutes, number} = useFormats();
  const {money} = useMoney();
  const hasFees = useHasFees();
  const takings: Metric = {
    title: t('measures.takings'),
    icon: Wallet,
    tone: 'success',
    read: figures => figures.takings,
    format: money,
    explain: () => t('notes.takings'),
  };

  return {
    seen: {
      title: t('measures.seen'),
      icon: Users,
      tone: 'accent',
      read: ({seen}) => seen,
      format: number,
      explain: () => t('notes.seen'),
    },
    ...(hasFees && {takings}),
    wait: {
      title: t('measures.wait'),
      icon: Hourglass,
      tone: 'warning',
      read: ({waitMin}) => waitMin,
      format: minutes,
      explain: ({longestWaitMin}) => t('notes.wait', {longest: minutes(longestWaitMin ?? 0)}),
    },
    consultation: {
      title: t('measures.consultation'),
      icon: Stethoscope,
      tone: 'accent',
      read: ({consultMin}) => consultMin,
      format: minutes,
      explain: () => t('notes.consultation'),
    },
    noShows: {
      title: t('measures.noShows'),
      icon: UserX,
      tone: 'neutral',
      read: ({noShows, tokens}) => (tokens > 0 ? noShows : null),
      format: number,
      explain: ({noShows, tokens}) => t('notes.noShows', {share: toPercent(noShows / tokens)}),
    },
    followUps: {
      title: t('measures.followUps'),
      icon: CalendarCheck,
      tone: 'success',
      read: ({followUpsKept, followUpsDue}) =>
        followUpsDue > 0 ? followUpsKept / followUpsDue : null,
      format: toPercent,
      explain: ({followUpsKept: kept, followUpsDue: due}) => t('notes.followUps', {kept, due}),
    },
    turnaround: {
      title: t('measures.turnaround'),
      icon: FlaskConical,
      tone: 'accent',
      read: ({turnaroundMin}) => turnaroundMin,
      format: minutes,
      explain: ({results}) => t('notes.turnaround', {count: results}),
    },
  } satisfies Record<string, Metric>;
};
