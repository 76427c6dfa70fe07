import {readConditions} from '../../../contract/rules/chart/readConditions';
import {selectSafetyKnowledge} from '../../features/api/medicines/medicinesApi';
import {useLanguage} from '../../features/localisation/useLanguage';
import {useAppSelector} from '../../features/redux/hooks';
import {DetailText} from '../../shared/ui/DetailText';
import {useTranslation} from '../../shared/ui/useTranslation';

const STATUSES = ['present', 'denied', 'relative', 'past'] as const;

/** What the safety checks make of a condition's text, and what they cannot use. */
export const ConditionReading = ({text}: {text: string}) => {
  const {t} = useTranslation('chart', {keyPrefix: 'reading'});
  const language = useLanguage();
  const knowledge = useAppSelector(selectSafetyKnowledge);
  if (!knowledge) {
    return null;
  }
  const {mentions, unrecognised} = readConditions(text, knowledge);
  const lines = STATUSES.flatMap(status => {
    const names = mentions
      .filter(mention => mention.status === status)
      .map(({name, nameHi}) => (language === 'hi' ? nameHi : name))
      .join(', ');
    return names && names.toLowerCase() !== text.toLowerCase() ? t(status, {names}) : [];
  });

  return (
    <>
      <DetailText>{lines.join('\n')}</DetailText>
      {unrecognised.length > 0 && (
        <DetailText tone="warning">{t('unrecognised', {text: unrecognised.join(', ')})}</DetailText>
      )}
    </>
  );
};
