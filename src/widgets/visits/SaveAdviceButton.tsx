import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import {StyleSheet} from 'react-native';

import {adviceList, isSameText} from '../../../contract/rules/visits/textList';
import {MAX_ADVICE_LINE_LENGTH} from '../../../contract/schemas/groups';
import {changeAdviceLines} from '../../features/api/groups/groupWrites';
import {useHabits} from '../../features/api/groups/useHabits';
import {useSend} from '../../features/outbox/useSend';
import {useToaster} from '../../features/toasts/useToaster';
import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';

/** Offers to keep the last line of this advice that is not a chip yet. */
export const SaveAdviceButton = ({advice}: {advice: string}) => {
  const {t} = useTranslation('prescribing');
  const send = useSend();
  const toaster = useToaster();
  const {adviceLines} = useHabits();
  const line = adviceList
    .split(advice)
    .filter(each => each.length <= MAX_ADVICE_LINE_LENGTH)
    .filter(each => !adviceLines.some(saved => isSameText(saved, each)))
    .at(-1);

  return (
    !!line && (
      <Button
        variant="link"
        icon={BookmarkPlus}
        label={t('advice.save', {line})}
        onPress={() => send(changeAdviceLines({add: [line]})).catch(toaster.problem)}
        style={styles.button}
      />
    )
  );
};

const styles = StyleSheet.create({button: {alignSelf: 'flex-start', maxWidth: '100%'}});
