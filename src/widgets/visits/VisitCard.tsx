import {memo} from 'react';
import Pencil from 'lucide-react-native/icons/pencil';
import {StyleSheet, View} from 'react-native';

import {adviceList} from '../../../contract/rules/visits/textList';
import type {ListedVisit} from '../../../contract/schemas/visits';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import type {MaybeUnsent} from '../../features/outbox/definePending';
import {useIsOffline} from '../../features/redux/hooks';
import {useMember} from '../../features/session/useSession';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {VisitSheetButton} from '../documents/VisitSheetButton';
import {useKeptSheet} from '../forms/useReopen';
import {WillSendTag} from '../outbox/WillSendTag';
import {Amendments} from './Amendments';
import {AmendVisitSheet} from './AmendVisitSheet';

/** A visit's diagnosis, notes and advice. Once it is finished, its own doctor can amend them. */
export const VisitCard = memo(({visit}: {visit: MaybeUnsent<ListedVisit>}) => {
  const {t} = useTranslation('records');
  const {day} = useFormats();
  const today = useToday();
  const isOffline = useIsOffline();
  const [isAmending, setIsAmending] = useKeptSheet(['amendment', visit.patientId, visit.id]);
  const {date, doctorName, diagnosis, advice, notes} = visit;
  const mayAmend = useMember()?.id === visit.doctorId && visit.status === 'done';

  return (
    <GroupedCard variant="text" caption={[day(date, today), doctorName]}>
      {!!diagnosis && <Text variant="rowTitle">{diagnosis}</Text>}
      <Text selectable tone={notes ? 'ink' : 'secondary'}>
        {notes || t('notes.none')}
      </Text>
      {!!advice && (
        <Text selectable variant="small">
          {t('notes.advised', {advice: adviceList.split(advice).join(' · ')})}
        </Text>
      )}
      {(!!visit.amendedAt || visit.isUnsent) && <Amendments visit={visit} />}
      <View style={styles.actions}>
        {mayAmend && (
          <Button
            variant="grey"
            isCompact
            icon={Pencil}
            label={t('notes.amend')}
            onPress={() => setIsAmending(true)}
          />
        )}
        <VisitSheetButton visitId={visit.id} patientId={visit.patientId} />
        {mayAmend && isOffline && visit.isUnsent && <WillSendTag />}
      </View>
      {isAmending && <AmendVisitSheet visit={visit} onClose={() => setIsAmending(false)} />}
    </GroupedCard>
  );
});

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm},
});
