import {memo, useState} from 'react';

import {adviceList} from '../../../contract/rules/visits/textList';
import {MAX_ADVICE_LENGTH} from '../../../contract/schemas/visits';
import {typeText} from '../../features/api/visits/typedText';
import {useAppDispatch} from '../../features/redux/hooks';
import {Card} from '../../shared/ui/Card';
import {shortcutProps} from '../../shared/ui/shortcuts';
import {useTranslation} from '../../shared/ui/useTranslation';
import {AdviceChips} from './AdviceChips';
import {SaveAdviceButton} from './SaveAdviceButton';
import {SavedTextField} from './SavedTextField';
import {useTypedField, type VisitFieldProps} from './useTypedField';

const LINE_HEIGHT = 22;

/** Leaves a spare line, since a browser's field does not grow by itself. */
export const adviceHeight = (advice: string) => 48 + LINE_HEIGHT * adviceList.split(advice).length;

export const AdviceCard = memo(({isTight, ...field}: VisitFieldProps & {isTight: boolean}) => {
  const {t} = useTranslation('prescribing');
  const dispatch = useAppDispatch();
  const advice = useTypedField(field, 'advice');
  const [hasTyped, setHasTyped] = useState(false);
  const handleChange = (text: string) => dispatch(typeText(field.visit, {advice: text}));

  return (
    <Card variant="form">
      <SavedTextField
        {...shortcutProps('advice')}
        multiline
        minHeight={adviceHeight(advice)}
        label={t('advice.label')}
        placeholder={t('advice.hint')}
        value={advice}
        maxLength={MAX_ADVICE_LENGTH}
        onChangeText={text => {
          setHasTyped(true);
          handleChange(text);
        }}
      />
      <AdviceChips advice={advice} isTight={isTight} onChange={handleChange} />
      {hasTyped && <SaveAdviceButton advice={advice} />}
    </Card>
  );
});
