import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useToaster} from '../../features/toasts/useToaster';
import {sizes} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';

const WAIT_SECONDS = 60;

/** Counts down, then offers to send the code again. It stops ticking once it is a link. */
export const ResendLink = ({onResend}: {onResend: () => Promise<unknown>}) => {
  const {t} = useTranslation('accounts');
  const toaster = useToaster();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const seconds = WAIT_SECONDS - Math.max(Math.round((now - sentAt) / 1000), 0);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
    return undefined;
  }, [isWaiting]);

  const handleSent = () => {
    setSentAt(Date.now());
    toaster.success(t('code.resent'));
  };

  return isWaiting ? (
    <View style={styles.wait}>
      <Text tone="secondary" isCentred>
        {t('code.resendIn', {seconds})}
      </Text>
    </View>
  ) : (
    <Button
      variant="link"
      label={t('code.resend')}
      onPress={() => onResend().then(handleSent, toaster.problem)}
    />
  );
};

const styles = StyleSheet.create({wait: {minHeight: sizes.target, justifyContent: 'center'}});
