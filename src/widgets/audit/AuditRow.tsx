import {memo} from 'react';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {ListRow} from '../../shared/ui/rows/ListRow';
import {Text} from '../../shared/ui/Text';
import type {CollapsedEntry} from './collapseRepeats';
import {useAuditWording} from './useAuditWording';

const DEFAULT_ICON = {icon: PenLine, tone: 'accent'} as const;
const ICONS = [
  {verbs: /\.refused/, icon: ShieldX, tone: 'danger'},
  {
    verbs: /\.(held|warning|allergyFlagged|handedOver|withdrawn)/,
    icon: TriangleAlert,
    tone: 'warning',
  },
  {verbs: /\.(exported|downloaded)/, icon: Download, tone: 'success'},
  {verbs: /\.(viewed|searched|previewed|opened|seen)/, icon: Eye, tone: 'neutral'},
  {verbs: /\.copied/, icon: Copy, tone: 'neutral'},
  {verbs: /\.(signed_|sessions_)/, icon: KeyRound, tone: 'neutral'},
] as const;

export const AuditRow = memo(({entry}: {entry: CollapsedEntry}) => {
  const {what, who, detail, time} = useAuditWording(entry);
  const {icon, tone} = ICONS.find(({verbs}) => verbs.test(entry.action)) ?? DEFAULT_ICON;
  const {patient, count} = entry;

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={count > 1 ? `${what} × ${count}` : what}
      subtitle={who}
      note={time}>
      {patient && <Text variant="small">{`${patient.name} · ${patient.code}`}</Text>}
      {!!detail && <Text variant="small">{detail}</Text>}
    </ListRow>
  );
});
