import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsFocused} from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';

import {useSignInOptionsQuery} from '../../features/api/accounts/accountApi';
import type {RouteProps} from '../../features/navigation/routes';
import {colors} from '../../shared/theme/colors';
import {radii, sizes, space, widths} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';
import {Button} from '../../shared/ui/Button';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {LanguageButton} from '../../widgets/language/LanguageButton';
import {Wordmark} from '../../widgets/logo/Wordmark';
import {StartBackground} from '../../widgets/signIn/StartBackground';
import {UnsentWorkNotice} from '../../widgets/signIn/UnsentWorkNotice';

export const StartScreen = ({navigation}: RouteProps<'Start'>) => {
  const {t} = useTranslation('accounts');
  const {top, bottom} = useSafeAreaInsets();
  const {hasTwoPanes} = useLayout();
  const isFocused = useIsFocused();
  const {data: options} = useSignInOptionsQuery();
  return (
    <ScrollView
      bounces={false}
      style={styles.page}
      contentContainerStyle={[styles.content, hasTwoPanes && styles.sideBySide]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.art}>
        <StartBackground />
        <Wordmark isInverse height={hasTwoPanes ? 72 : 52} />
        <View style={[styles.language, {top: top + space.gutter}]}>
          <LanguageButton variant="white" />
        </View>
      </View>
      <View
        style={[
          styles.panel,
          {paddingBottom: bottom + space.md},
          hasTwoPanes ? styles.panelBeside : styles.panelBelow,
        ]}>
        <View style={styles.column}>
          <Text role="heading" variant="headline" isCentred>
            {t('start.title')}
          </Text>
          <Text variant="value" tone="secondary" isCentred style={styles.subtitle}>
            {t('start.text')}
          </Text>
          <UnsentWorkNotice />
          <Button
            icon={Mail}
            label={t('start.email')}
            onPress={() => navigation.navigate('EmailSignIn')}
          />
          <Text tone="secondary" isCentred>
            {t('start.or')}
          </Text>
          <Button
            variant="grey"
            icon={Smartphone}
            label={t('start.phone')}
            onPress={() => navigation.navigate('PhoneSignIn')}
          />
          <View style={styles.signUp}>
            {options?.isSignUpOpen && (
              <Button
                variant="link"
                label={t('newClinic.title')}
                onPress={() => navigation.navigate('CreateClinic')}
              />
            )}
          </View>
        </View>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {backgroundColor: colors.surface},
  content: {flexGrow: 1},
  sideBySide: {flexDirection: 'row'},
  art: {flex: 1, minHeight: 240, alignItems: 'center', justifyContent: 'center'},
  language: {position: 'absolute', left: space.gutter},
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xxl,
    paddingHorizontal: space.gutter,
    borderTopLeftRadius: radii.card,
    backgroundColor: colors.surface,
  },
  panelBelow: {marginTop: -radii.card, borderTopRightRadius: radii.card},
  panelBeside: {width: widths.form, marginLeft: -radii.card, borderBottomLeftRadius: radii.card},
  column: {width: '100%', maxWidth: widths.dialog, gap: space.gutter},
  subtitle: {marginBottom: space.xl},
  signUp: {minHeight: sizes.target},
});
