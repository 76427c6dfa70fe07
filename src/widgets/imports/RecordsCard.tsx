import Pill from 'lucide-react-native/icons/pill';
import {useTranslation} from 'react-i18next';

import type {ImportPreview} from '../../../contract/schemas/imports';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {DetailText} from '../../shared/ui/DetailText';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {IconDisc} from '../../shared/ui/IconDisc';
import {InitialsBadge} from '../../shared/ui/InitialsBadge';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {Text} from '../../shared/ui/Text';

export const RecordsCard = ({records}: Pick<ImportPreview, 'records'>) => {
  const {t} = useTranslation('imports');
  const formats = useFormats();
  const today = useToday();

  return (
    <GroupedCard caption={t('records.caption')} variant="rows">
      {records.map(({name, sex, dob, dobIsEstimate, allergies = [], details}, at) => (
        <ListRow
          key={at}
          title={name}
          leading={sex ? <InitialsBadge name={name} /> : <IconDisc icon={Pill} />}>
          <DetailText>
            {[
              sex && formats.sex(sex),
              dob && (dobIsEstimate ? formats.age(dob, today, true) : formats.date(dob)),
              ...details,
            ]
              .filter(Boolean)
              .join(' · ')}
          </DetailText>
          {allergies.length > 0 && (
            <Text variant="small" tone="danger">
              {t('records.allergies', {list: allergies.join(', ')})}
            </Text>
          )}
        </ListRow>
      ))}
    </GroupedCard>
  );
};
