import Pill from 'lucide-react-native/icons/pill';

import type {ImportPreview} from '../../../contract/schemas/imports';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {IconDisc} from '../../shared/ui/IconDisc';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {RecordFacts} from './RecordFacts';

export const RecordsCard = ({records}: Pick<ImportPreview, 'records'>) => {
  const {t} = useTranslation('imports');

  return (
    <GroupedCard caption={t('records.caption')} variant="rows">
      {records.map((record, at) => (
        <ListRow
          key={at}
          title={record.name}
          leading={record.sex ? <InitialsBadge name={record.name} /> : <IconDisc icon={Pill} />}>
          <RecordFacts record={record} />
        </ListRow>
      ))}
    </GroupedCard>
  );
};
