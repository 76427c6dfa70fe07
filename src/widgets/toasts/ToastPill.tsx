import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';

import {type Toast, wordsOf} from '../../features/toasts/useToaster';
import {colors} from '../../shared/theme/colors';
import {radii, sizes, space, widths} from '../../shared/theme/metrics';
import {useAnnounceOnIos} from '../../shared/ui/Announcer';
import {Button} from '../../shared/ui/Button';
import {FadeIn} from '../../shared/ui/FadeIn';
import {Icon} from '../../shared/ui/Icon';
import {TONE_ICONS} from '../../shared/ui/Notice';
import {Tappable} from '../../shared/ui/Tappable';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

type ToastPillProps = {toast: Toast; onDismiss: () => void};

/** Taps pass through all but its buttons, so a toast never blocks what is under it. */
export const ToastPill = ({toast, onDismiss}: ToastPillProps) => {
  const {t} = useTranslation();
  const {tone, text, about, action} = toast;
  useAnnounceOnIos(wordsOf(toast));

  return (
    <FadeIn style={[styles.pill, {backgroundColor: colors[tone]}]}>
      <View style={styles.message}>
        <Icon icon={TONE_ICONS[tone]} color={colors.inverse} />
        <View accessible role="alert" aria-live="polite" style={styles.text}>
          <Text variant="label" tone="inverse">
            {text}
          </Text>
          {!!about && (
            <Text variant="small" tone="inverse">
              {about}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Button
          variant="white"
          isCompact
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
      <Tappable aria-label={t('actions.dismiss')} onPress={onDismiss} style={styles.dismiss}>
        <Icon icon={X} size={20} color={colors.inverse} />
      </Tappable>
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  pill: {
    width: '100%',
    maxWidth: widths.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
  text: {flex: 1},
  dismiss: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
