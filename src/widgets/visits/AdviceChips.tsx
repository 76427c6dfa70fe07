import {useState} from 'react';

import {adviceList} from '../../../contract/rules/visits/textList';
import {MAX_ADVICE_LENGTH} from '../../../contract/schemas/visits';
import {useHabits} from '../../features/api/groups/useHabits';
import {useLayout} from '../../shared/theme/useLayout';
import {Chip} from '../../shared/ui/Chip';
import {ChipRow} from '../../shared/ui/ChipRow';
import {useTranslation} from '../../shared/ui/useTranslation';

const FIRST_SHOWN = 8;
/** Where they wrap, more would push the current medicines out of view. */
const FIRST_SHOWN_TIGHT = 2;

type AdviceChipsProps = {advice: string; isTight?: boolean; onChange: (advice: string) => void};

/** The doctor's saved lines. A tap adds one to the advice, or takes it off again. */
export const AdviceChips = ({advice, isTight, onChange}: AdviceChipsProps) => {
  const {t} = useTranslation('prescribing');
  const {adviceLines} = useHabits();
  const [showsAll, setShowsAll] = useState(false);
  const limit = useLayout().isWide && isTight ? FIRST_SHOWN_TIGHT : FIRST_SHOWN;
  const shown = showsAll ? adviceLines : adviceLines.slice(0, limit);

  return (
    shown.length > 0 && (
      <ChipRow isSingleLine role="group" aria-label={t('advice.saved')}>
        {shown.map(line => {
          const isChosen = adviceList.has(advice, line);
          const next = adviceList[isChosen ? 'remove' : 'add'](advice, line);
          return (
            <Chip
              key={line}
              isCompact
              role="checkbox"
              label={line}
              isSelected={isChosen}
              isDisabled={next.length > MAX_ADVICE_LENGTH}
              onPress={() => onChange(next)}
            />
          );
        })}
        {shown.length < adviceLines.length && (
          <Chip
            isCompact
            tone="accent"
            label={t('search.more')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </ChipRow>
    )
  );
};
