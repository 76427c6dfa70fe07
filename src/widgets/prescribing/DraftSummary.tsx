import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet, View} from 'react-native';

import {selectDraftOf} from '../../features/api/prescriptions/selectDrafts';
import {toExtras, visitPlans} from '../../features/api/visits/visitPlan';
import {useAppSelector} from '../../features/redux/hooks';
import {colors} from '../../shared/theme/colors';
import {radii, sizes, space} from '../../shared/theme/metrics';
import {Icon} from '../../shared/ui/Icon';
import {useIsShortWindow} from '../../shared/ui/screen/useIsShortWindow';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useGroupText} from './useGroupText';

type DraftSummaryProps = {visitId: string; onPress: () => void};

/** Names what Finalise will send, beside that button, since a phone has the draft below the fold. */
export const DraftSummary = ({visitId, onPress}: DraftSummaryProps) => {
  const {t} = useTranslation('prescribing');
  const items = useAppSelector(state => selectDraftOf(state, visitId)?.draft?.items) ?? [];
  const isShortWindow = useIsShortWindow();
  const plan = useAppSelector(state => visitPlans.select(state, visitId));
  const describe = useGroupText();
  if ((items.length === 0 && !plan) || isShortWindow) {
    return null;
  }
  // The newest comes first, so that a tap on a medicine always shows here.
  const names = items.map(({name}) => name).reverse();

  return (
    <Tappable aria-label={t('draft.review')} onPress={onPress} style={styles.strip}>
      <View style={styles.names}>
        {items.length > 0 && (
          <Text variant="small" numberOfLines={plan ? 1 : 2}>
            <Text variant="small" tone="accent" style={styles.count}>
              {`${t('draft.count', {count: items.length})}: `}
            </Text>
            {names.join(', ')}
          </Text>
        )}
        {plan && (
          <Text variant="small" numberOfLines={2}>
            {describe(toExtras(plan))}
          </Text>
        )}
      </View>
      <Icon icon={ChevronDown} size={20} color={colors.accent} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accent10,
  },
  names: {flex: 1},
  count: {fontWeight: '700'},
});
