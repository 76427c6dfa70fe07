import {Linking, StyleSheet, View} from 'react-native';

import {
  type ConfirmedTotp,
  confirmTotpInput,
  type TotpSetup,
} from '../../../../contract/schemas/twoStep';
import {accountRequests} from '../../../features/api/accounts/accountRequests';
import {useRequest} from '../../../features/cache/useRequest';
import {useSessionControl} from '../../../features/session/useSession';
import {useToaster} from '../../../features/toasts/useToaster';
import {space} from '../../../shared/theme/metrics';
import {useLayout} from '../../../shared/theme/useLayout';
import {Button} from '../../../shared/ui/Button';
import {Text} from '../../../shared/ui/Text';
import {useTranslation} from '../../../shared/ui/useTranslation';
import {FormSheet} from '../../forms/FormSheet';
import {FormTextField} from '../../forms/FormTextField';
import {useAppForm} from '../../forms/useAppForm';
import {QrCode} from '../../tokenLink/QrCode';

type AuthenticatorSheetProps = {
  setup: TotpSetup;
  onConfirmed: (confirmed: ConfirmedTotp) => void;
  onClose: () => void;
};

export const AuthenticatorSheet = ({
  setup: {uri, secret},
  onConfirmed,
  onClose,
}: AuthenticatorSheetProps) => {
  const {t} = useTranslation(['accounts', 'common']);
  const {isWide} = useLayout();
  const toaster = useToaster();
  const {update} = useSessionControl();
  const confirm = useRequest(accountRequests.confirmTotp);
  const form = useAppForm({
    schema: confirmTotpInput,
    defaultValues: {code: ''},
    keep: false,
    onSubmit: async values => {
      const confirmed = await confirm(values);
      update({unlockKey: confirmed.unlockKey});
      onConfirmed(confirmed);
    },
  });
  return (
    <FormSheet
      title={t('twoStep.scan')}
      subtitle={t('twoStep.scanText')}
      form={form}
      submitLabel={t('common:actions.continue')}
      onClose={onClose}>
      <View style={styles.key}>
        <QrCode text={uri} label={t('twoStep.qr')} />
        <Text selectable variant="value" isCentred>
          {secret.match(/.{1,4}/g)?.join(' ')}
        </Text>
        {!isWide && (
          <Button
            variant="link"
            label={t('twoStep.openApp')}
            onPress={() => Linking.openURL(uri).catch(() => toaster.info(t('twoStep.noApp')))}
          />
        )}
      </View>
      <FormTextField
        form={form}
        name="code"
        kind="integer"
        label={t('fields.code')}
        autoComplete="one-time-code"
      />
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  key: {gap: space.sm, marginBottom: space.md},
});
