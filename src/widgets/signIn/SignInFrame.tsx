import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {isUnreachable} from '../../features/http/apiError';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {colors} from '../../shared/theme/colors';
import {radii, space, widths} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {ProblemNotice} from '../../shared/ui/ProblemNotice';
import {AboveKeyboard} from '../../shared/ui/screen/AboveKeyboard';
import {KeyboardScrollView} from '../../shared/ui/screen/KeyboardScrollView';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {FormButtons} from '../forms/FormFooter';
import type {FormStatus} from '../forms/useAppForm';
import {Wordmark} from '../logo/Wordmark';

type SignInFrameProps = {
  title: string;
  text?: string;
  form?: FormStatus;
  submitLabel?: string;
  /** Replaces going back. */
  backAction?: {label: string; onPress: () => unknown};
  children?: ReactNode;
};

/** The frame of every step before a session: one question, with its buttons at the foot. */
export const SignInFrame = ({
  title,
  text,
  form,
  submitLabel,
  backAction,
  children,
}: SignInFrameProps) => {
  const {t} = useTranslation(['accounts', 'common']);
  const navigation = useAppNavigation();
  const {top, bottom} = useSafeAreaInsets();
  const {isWide} = useLayout();
  const problem = isUnreachable(form?.problem) ? t('connect') : form?.problem;
  const back = backAction ?? {label: t('common:actions.back'), onPress: navigation.goBack};
  return (
    <AboveKeyboard style={[styles.page, {paddingTop: top}]}>
      <KeyboardScrollView contentStyle={[styles.content, isWide && styles.wideContent]}>
        <Wordmark height={32} style={styles.wordmark} />
        <View
          style={[styles.panel, {paddingBottom: bottom + space.md}, isWide && styles.widePanel]}>
          <View style={styles.textBlock}>
            <Text role="heading" variant="headline" isCentred>
              {title}
            </Text>
            {!!text && (
              <Text variant="value" tone="secondary" isCentred>
                {text}
              </Text>
            )}
          </View>
          <View style={styles.fields}>
            {children}
            <ProblemNotice problem={problem} />
          </View>
          {form ? (
            <FormButtons form={form} submitLabel={submitLabel} cancel={back} />
          ) : (
            <Button variant="grey" {...back} />
          )}
        </View>
      </KeyboardScrollView>
    </AboveKeyboard>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  content: {flexGrow: 1, gap: space.xl, paddingTop: space.gutter, paddingBottom: 0},
  wideContent: {justifyContent: 'center', paddingBottom: space.xxl},
  wordmark: {alignSelf: 'center'},
  panel: {
    flexGrow: 1,
    gap: space.xl,
    paddingTop: space.xxl,
    paddingHorizontal: space.gutter,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  widePanel: {
    flexGrow: 0,
    alignSelf: 'center',
    width: widths.form,
    paddingHorizontal: space.xxl,
    paddingBottom: space.xxl,
    borderRadius: radii.card,
  },
  textBlock: {gap: space.gutter, paddingHorizontal: space.gutter},
  fields: {flexGrow: 1, gap: space.sm},
});
