import {useMemo, useState} from 'react';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import {useAuditLogInfiniteQuery} from '../../features/api/audit/auditApi';
import {usePagedSource} from '../../features/cache/useSource';
import {useToday} from '../../features/clock/useClock';
import {calendarDate} from '../../features/localisation/createFormats';
import {useFormats} from '../../features/localisation/useFormats';
import {DataList} from '../../shared/ui/lists/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AuditFilterBar, type ChosenFilters} from '../../widgets/audit/AuditFilterBar';
import {AuditRow} from '../../widgets/audit/AuditRow';
import {collapseRepeats} from '../../widgets/audit/collapseRepeats';

export const AuditLogScreen = () => {
  const {t} = useTranslation('audit');
  const {day} = useFormats();
  const today = useToday();
  const [filters, setFilters] = useState<ChosenFilters>({});
  const {patient, member, type, dates} = filters;
  const source = usePagedSource(
    useAuditLogInfiniteQuery({patientId: patient?.id, memberId: member?.id, type, ...dates}),
  );
  const items = useMemo(() => source.items && collapseRepeats(source.items), [source.items]);
  const empty =
    patient || member || type || dates
      ? {
          title: t('noMatch'),
          text: t('noMatchHelp'),
          action: {label: t('clearFilters'), onPress: () => setFilters({})},
        }
      : {title: t('empty'), text: t('emptyHelp')};

  return (
    <Screen title={t('title')}>
      <DataList
        source={{...source, items}}
        header={<AuditFilterBar value={filters} onChange={setFilters} />}
        keyOf={entry => entry.id}
        captionOf={entry => day(calendarDate(entry.at, entry.utcOffsetMin), today)}
        renderRow={entry => <AuditRow entry={entry} />}
        empty={{icon: ScrollText, ...empty}}
      />
    </Screen>
  );
};
