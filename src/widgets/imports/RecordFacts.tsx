import type {ImportRecord} from '../../../contract/schemas/imports';
import {useToday} from '../../features/clock/useClock';
import {useFormats} from '../../features/localisation/useFormats';
import {DetailText} from '../../shared/ui/DetailText';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

/** The lines under the name of a patient or a medicine. */
export const RecordFacts = ({record}: {record: ImportRecord}) => {
  const {t} = useTranslation('imports');
  const formats = useFormats();
  const today = useToday();
  const {sex, dob, dobIsEstimate, diedOn, allergies = [], conditions = [], details} = record;

  return (
    <>
      <DetailText>
        {[
          sex && formats.sex(sex),
          dob && (dobIsEstimate ? formats.age(dob, today, true) : formats.date(dob)),
          ...details,
          diedOn && t('records.died', {date: formats.date(diedOn)}),
        ]
          .filter(Boolean)
          .join(' · ')}
      </DetailText>
      {conditions.length > 0 && (
        <Text variant="small">{t('records.conditions', {list: conditions.join(' · ')})}</Text>
      )}
      {allergies.length > 0 && (
        <Text variant="small" tone="danger">
          {t('records.allergies', {list: allergies.join(', ')})}
        </Text>
      )}
    </>
  );
};
