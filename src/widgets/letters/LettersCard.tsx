import FileText from 'lucide-react-native/icons/file-text';
import {useState} from 'react';

import {useLetters} from '../../features/api/letters/useLetters';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {Button} from '../../shared/ui/Button';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {StatusTag} from '../../shared/ui/StatusTag';
import {useTranslation} from '../../shared/ui/useTranslation';
import {WillSendTag} from '../outbox/WillSendTag';

const SHOWN_AT_FIRST = 2;

export const LettersCard = ({patientId}: {patientId: string}) => {
  const {t} = useTranslation('letters');
  const navigation = useAppNavigation();
  const {day} = useFormats();
  const today = useToday();
  const {letters, loadMore} = useLetters(patientId);
  const [isExpanded, setIsExpanded] = useState(false);
  const shown = isExpanded ? letters : letters.slice(0, SHOWN_AT_FIRST);

  return (
    letters.length > 0 && (
      <GroupedCard variant="rows" caption={t('title')}>
        {shown.map(({id, kind, date, doctorName, withdrawal, isUnsent}) => (
          <ListRow
            key={id}
            icon={FileText}
            title={t(`kinds.${kind}`)}
            subtitle={[day(date, today), doctorName]}
            trailing={withdrawal ? <StatusTag tone="danger" label={t('withdrawn')} /> : undefined}
            onPress={() => navigation.navigate('Letter', {letterId: id})}>
            {isUnsent && <WillSendTag />}
          </ListRow>
        ))}
        {(shown.length < letters.length || loadMore) && (
          <Button
            variant="link"
            label={t('showEarlier')}
            onPress={() => (isExpanded ? loadMore?.() : setIsExpanded(true))}
          />
        )}
      </GroupedCard>
    )
  );
};
